import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radius, spacing, useAppTheme } from '../theme';
import { Card } from './Card';

interface PlaceholderBarProps {
  width?: DimensionValue;
  height?: number;
  onHero?: boolean;
}

/** A static bar in place of a line of text that is loading. */
export function PlaceholderBar({ width = '100%', height = 14, onHero }: PlaceholderBarProps) {
  const { palette } = useAppTheme();
  const backgroundColor = onHero ? palette.heroControl : palette.divider;
  return <View style={{ width, height, backgroundColor, borderRadius: radius.field }} />;
}

/** Placeholder rows, for use inside a padded card. */
export function PlaceholderRows({ rowCount = 1 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBar width="92%" />
          <PlaceholderBar width="64%" />
          <PlaceholderBar width="36%" height={10} />
        </View>
      ))}
    </View>
  );
}

export function LoadingCard({ rowCount }: { rowCount?: number }) {
  return (
    <Card>
      <PlaceholderRows rowCount={rowCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 28, paddingVertical: spacing.xs },
  row: { gap: 10 },
});
