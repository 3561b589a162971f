import { View } from 'react-native';

import { useAppTheme, type ForegroundColor } from '../theme';
import * as icons from './iconRegistry';

export type IconName = keyof typeof icons;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** A colour value that overrides `color`, for tone and band colours. */
  tintColor?: string;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
}

/** A decorative glyph: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'heading', tintColor, weight }: IconProps) {
  const { palette } = useAppTheme();
  const Glyph = iconsByName[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={tintColor ?? palette[color]} weight={weight} />
    </View>
  );
}

const iconsByName = { ...icons };

function isIconName(name: string): name is IconName {
  return name in iconsByName;
}

/** Value for PaperProvider's `settings.icon`. */
export function renderPaperIcon(props: { name: string; size: number; color?: string }) {
  if (!isIconName(props.name)) {
    throw new Error(`Icon "${props.name}" is not exported by ui/iconRegistry.ts`);
  }
  return <Icon name={props.name} size={props.size} tintColor={props.color} />;
}
