import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName, type IconProps } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  weight?: IconProps['weight'];
}

export function IconTile({ icon, tone = 'accent', size = 44, weight = 'duotone' }: IconTileProps) {
  const { text, tint } = useAppTheme().palette.tones[tone];
  const borderRadius = Math.min(size / 3, radius.image);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} tintColor={text} weight={weight} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
