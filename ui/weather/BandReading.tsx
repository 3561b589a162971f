import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findBand, type BandName, type Scale } from '../../core/weather/bands';
import { MISSING_READING } from '../../core/weather/temperature';
import { createThemedStyles, radius, spacing, useAppTheme, type BandColor } from '../../theme';
import { Text } from '../Text';

const BAND_COLORS: readonly BandColor[] = ['green', 'yellow', 'orange', 'red', 'purple', 'maroon'];

const getBandColor = (bandIndex: number) => BAND_COLORS[bandIndex] ?? 'maroon';

interface BandReadingProps {
  scale: Scale<BandName>;
  value: number | null;
}

/** The translated name and text colour of the band of `value`, or of an unavailable reading. */
export function useBandLabel({ scale, value }: BandReadingProps) {
  const { t } = useTranslation('weather');
  const { palette } = useAppTheme();
  if (value === null) return { label: t('readingUnavailable'), color: palette.muted };
  const { name, index } = findBand(scale, value);
  return { label: t(`bands.${name}`), color: palette.bands[getBandColor(index)].text };
}

function BandScale({ scale, value }: BandReadingProps) {
  const { palette } = useAppTheme();
  const styles = useStyles();
  const position = value === null ? null : findBand(scale, value);
  return (
    <View aria-hidden style={styles.scale}>
      {scale.map(({ name }, index) => {
        const backgroundColor = position
          ? palette.bands[getBandColor(index)].fill
          : palette.divider;
        return <View key={name} style={[styles.segment, { backgroundColor }]} />;
      })}
      {position && (
        <View
          style={[
            styles.marker,
            { left: `${((position.index + position.fraction) / scale.length) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}

/** A number with its band's name, above the scale of all bands. */
export function BandReading(props: BandReadingProps) {
  const styles = useStyles();
  const { label, color } = useBandLabel(props);
  return (
    <View accessible style={styles.container}>
      <View style={styles.reading}>
        <Text variant="screenTitle" style={{ color }}>
          {props.value ?? MISSING_READING}
        </Text>
        <Text variant="control" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
      <BandScale {...props} />
    </View>
  );
}

const MARKER_SIZE = 14;

const useStyles = createThemedStyles((palette) => ({
  container: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 7 },
  label: { flexShrink: 1 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_SIZE },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: palette.card,
    backgroundColor: palette.heading,
  },
}));
