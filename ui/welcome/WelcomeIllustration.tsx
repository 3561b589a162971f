import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const RING_DIAMETERS = [390, 260, 148];
const PIN_GRADIENT = ['#3FB9E8', '#147BA8'] as const;

const SAMPLES = [
  { name: 'news', icon: 'newspaper', tone: 'accent', position: { top: '5%', left: '6%' } },
  { name: 'weather', icon: 'sun', tone: 'notice', position: { top: '25%', right: '4%' } },
  { name: 'event', icon: 'ticket', tone: 'accent', position: { bottom: '24%', left: '4%' } },
  { name: 'emergency', icon: 'siren', tone: 'danger', position: { bottom: '5%', right: '6%' } },
] as const;

/** Rings around a pin, with an example of each thing that the app shows. */
export function WelcomeIllustration({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('welcome');
  const styles = useStyles();
  // A short screen has room only for the two cards that stay clear of the pin.
  const samples = isCompact ? [SAMPLES[0], SAMPLES[3]] : SAMPLES;
  return (
    <View aria-hidden style={[styles.illustration, isCompact && styles.compact]}>
      {RING_DIAMETERS.map((diameter, index) => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter, opacity: (index + 1) / 3 }]}
        />
      ))}
      <LinearGradient colors={PIN_GRADIENT} style={styles.pin}>
        <Icon name="mapPin" size={40} color="onHero" weight="fill" />
      </LinearGradient>
      {samples.map(({ name, icon, tone, position }) => (
        <View key={name} style={[styles.sample, position]}>
          <IconTile icon={icon} tone={tone} size={36} weight="fill" />
          <View>
            <Text variant="control" allowFontScaling={false}>
              {t(`samples.${name}.title`)}
            </Text>
            <Text variant="caption" allowFontScaling={false}>
              {t(`samples.${name}.caption`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  illustration: {
    flexGrow: 1,
    minHeight: 310,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  compact: { minHeight: 190 },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: `${palette.onHeroAccent}55`,
    backgroundColor: `${palette.onHeroAccent}12`,
  },
  pin: {
    width: 76,
    height: 76,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    minHeight: 52,
    borderRadius: 18,
    backgroundColor: palette.tabBar,
  },
}));
