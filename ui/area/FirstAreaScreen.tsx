import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAreaActions } from '../../state/area';
import { spacing } from '../../theme';
import { Hero } from '../Hero';
import { RoundButton } from '../RoundButton';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TopBar } from '../TopBar';
import { AreaFinder } from './AreaFinder';

function Introduction() {
  const { t } = useTranslation('area');
  return (
    <Hero style={styles.hero}>
      <SectionHeader icon="mapPin" title={t('first.eyebrow')} color="onHeroAccent" />
      <Text variant="lead" color="onHero">
        {t('first.introduction')}
      </Text>
    </Hero>
  );
}

/** Area Setup after the first sign-in. Saving an area makes the root navigator open Home. */
export function FirstAreaScreen() {
  const { t } = useTranslation(['area', 'welcome']);
  const router = useRouter();
  const { saveArea } = useAreaActions();
  const emergencyButton = (
    <RoundButton
      icon="siren"
      label={t('welcome:emergency')}
      onPress={() => router.push('/emergency-numbers')}
    />
  );
  return (
    <Screen
      testID="area-setup"
      header={<TopBar title={t('first.title')} actions={emergencyButton} />}
    >
      <AreaFinder introduction={<Introduction />} onConfirm={saveArea} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.md } });
