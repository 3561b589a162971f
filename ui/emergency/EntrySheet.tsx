import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEntryName, getEntryPoint, type DirectoryEntry } from '../../core/emergency/directory';
import { EMERGENCY_NUMBER } from '../../core/emergency/nationalNumbers';
import { formatPhone } from '../../core/phone';
import { useDialler, useMapsApp } from '../../state/externalApps';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { CheckChip } from './CheckChip';

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} color="muted" />
      <Text selectable style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

/** The details of a directory entry. It is open while mounted. */
export function EntrySheet({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }) {
  const { t } = useTranslation('emergency');
  const dial = useDialler();
  const mapsApp = useMapsApp();
  const name = getEntryName(entry, useLanguage());
  const point = getEntryPoint(entry);
  const phone = entry.phone ?? EMERGENCY_NUMBER;

  // The sheet would cover the toast that reports a failure to open another app.
  const closeAfter = (openApp: () => void) => () => {
    openApp();
    onClose();
  };

  return (
    <Sheet
      visible
      title={name}
      subtitle={t(`types.${entry.type}`)}
      onDismiss={onClose}
      footer={
        <>
          <Button
            icon="phone"
            variant={entry.phone ? 'primary' : 'danger'}
            label={t('entry.dial', { phone: formatPhone(phone) })}
            onPress={closeAfter(() => dial(phone))}
          />
          {point && (
            <Button
              icon="arrowBendUpRight"
              variant="outlined"
              label={t('entry.directions')}
              onPress={closeAfter(() => mapsApp.showPlace(point, name))}
            />
          )}
        </>
      }
    >
      {entry.address && <Detail icon="mapPin" text={entry.address} />}
      {!entry.phone && <Detail icon="phone" text={t('entry.noPhone')} />}
      <View style={styles.provenance}>
        <CheckChip checkedAt={entry.checkedAt} />
        <Text variant="caption">{t('entry.source', { source: t(`sources.${entry.source}`) })}</Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  detailText: { flex: 1 },
  provenance: { alignItems: 'flex-start', gap: spacing.sm },
});
