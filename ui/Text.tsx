import { Children, isValidElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  detectScript,
  getFontStyle,
  useAppTheme,
  type FontWeight,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the variant's colour. */
  color?: ForegroundColor;
  /** Defaults to the variant's weight. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

const defaultColors: Partial<Record<TextVariant, ForegroundColor>> = {
  body: 'body',
  secondary: 'muted',
  caption: 'muted',
  eyebrow: 'muted',
};

// Large variants are legible already; unbounded scaling would push them off a narrow screen.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  reading: 1.15,
  readingCompact: 1.15,
  display: 1.2,
  screenTitle: 1.2,
  title: 1.3,
  statistic: 1.3,
  tab: 1.1,
};

// These variants are centred in a pill or beside an icon, where Devanagari would sit too high.
const centredVariants: TextVariant[] = ['control', 'chip', 'tab', 'eyebrow'];

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => {
      if (isValidElement<{ children?: ReactNode }>(child)) return extractText(child.props.children);
      return String(child);
    })
    .join('');
}

/** Selects the font by the script of its content, because feeds mix scripts in either language. */
export function Text({ variant = 'body', color, weight, align, style, ...props }: TextProps) {
  const { palette, script: languageScript } = useAppTheme();
  const text = extractText(props.children);
  // An element such as <Trans> has no text until it renders, and then speaks the app's language.
  const script = text === '' ? languageScript : detectScript(text);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        getFontStyle(variant, script, weight),
        { color: palette[color ?? defaultColors[variant] ?? 'heading'], textAlign: align },
        variant === 'eyebrow' && styles.uppercase,
        script === 'devanagari' && centredVariants.includes(variant) && styles.lowered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  uppercase: { textTransform: 'uppercase' },
  lowered: { top: 1 },
});
