import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../state/network';
import { useSession } from '../../state/session';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { BackTopBar } from '../TopBar';

/** The same in both languages. */
const CONFIRMATION_WORD = 'DELETE';

function Consequence({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.consequence}>
      <IconTile icon={icon} tone="danger" size={36} />
      <Text variant="secondary" color="body" style={styles.consequenceText}>
        {text}
      </Text>
    </View>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('legal', { keyPrefix: 'deletion' });
  const { manager } = useSession();
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({ mutationFn: () => manager.deleteAccount() });

  const footer = (
    <>
      {isOffline && <Notice icon="cloudSlash" message={t('offline')} />}
      {deletion.isError && !isOffline && <Notice tone="danger" message={t('failed')} />}
      <TextField
        label={t('confirmLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        icon="trash"
        label={t('submit')}
        loading={deletion.isPending}
        disabled={isOffline || confirmation.trim() !== CONFIRMATION_WORD}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <Screen header={<BackTopBar title={t('title')} caption={t('warning')} />} footer={footer}>
      <Card style={styles.card}>
        <SectionHeader title={t('immediateTitle')} />
        <Consequence icon="signOut" text={t('immediate.sessions')} />
        <Consequence icon="storefront" text={t('immediate.posts')} />
        <Consequence icon="mapPin" text={t('immediate.device')} />
        <Divider />
        <SectionHeader title={t('laterTitle')} />
        <Consequence icon="trash" text={t('later')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  consequenceText: { flex: 1 },
});
