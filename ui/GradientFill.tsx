import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useAppTheme, type Palette } from '../theme';

const START = { x: 0.2, y: 0 };
const END = { x: 0.8, y: 1 };

/** Paints the background of its parent, which must set `overflow: 'hidden'` to round it. */
export function GradientFill({ name }: { name: keyof Palette['gradients'] }) {
  const { palette } = useAppTheme();
  return (
    <LinearGradient
      {...palette.gradients[name]}
      start={START}
      end={END}
      style={StyleSheet.absoluteFill}
    />
  );
}
