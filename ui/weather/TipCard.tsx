import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherSnapshot } from '../../core/weather/snapshot';
import { selectTips, type Tip } from '../../core/weather/tips';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

const tiles: Record<Tip, { icon: IconName; tone: Tone }> = {
  mask: { icon: 'faceMask', tone: 'danger' },
  shade: { icon: 'sun', tone: 'notice' },
  umbrella: { icon: 'umbrella', tone: 'accent' },
  hydration: { icon: 'drop', tone: 'accent' },
  general: { icon: 'tShirt', tone: 'success' },
};

/** The daily tip, with every further matching tip under it. */
export function TipCard({ snapshot }: { snapshot: WeatherSnapshot }) {
  const { t } = useTranslation('weather');
  return (
    <RowGroup testID="weather-tips">
      {selectTips(snapshot).map((tip, index) => {
        const detail = t(`tips.${tip}.detail`);
        return (
          <View key={tip} accessible style={styles.row}>
            <IconTile {...tiles[tip]} />
            <View style={styles.text}>
              <Text variant="headline">{t(`tips.${tip}.title`)}</Text>
              <Text variant="caption">{index === 0 ? t('dailyTip', { detail }) : detail}</Text>
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
