import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DirectoryEntry } from '../../core/emergency/directory';
import { Text } from '../Text';

/** Their licences require a credit wherever their data is shown. */
const PUBLIC_SOURCES = ['openstreetmap', 'hospital_directory'] as const;

export function SourceCredit({ entries }: { entries: DirectoryEntry[] }) {
  const { t } = useTranslation('emergency');
  const sources = PUBLIC_SOURCES.filter((source) =>
    entries.some((entry) => entry.source === source),
  );
  if (sources.length === 0) return null;
  return (
    <Text variant="caption" style={styles.credit}>
      {t('list.credit', { sources: sources.map((source) => t(`sources.${source}`)).join('; ') })}
    </Text>
  );
}

const styles = StyleSheet.create({ credit: { paddingHorizontal: 6 } });
