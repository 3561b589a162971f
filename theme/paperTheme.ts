import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type ColorScheme, type Palette } from './palette';
import { getFontStyle, type Script, type TextVariant } from './typography';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  /** Script of the interface language. */
  script: Script;
}

const scriptByLanguage = { en: 'latin', hi: 'devanagari' } as const;

function createPaperFonts(script: Script): MD3Theme['fonts'] {
  // The family carries the weight; any other fontWeight makes Android fall back to the system font.
  const getFont = (variant: TextVariant) => ({
    ...getFontStyle(variant, script),
    fontWeight: 'normal' as const,
  });
  return configureFonts({
    config: {
      displayLarge: getFont('reading'),
      displaySmall: getFont('readingCompact'),
      headlineMedium: getFont('screenTitle'),
      headlineSmall: getFont('title'),
      titleLarge: getFont('lead'),
      titleMedium: getFont('headline'),
      bodyLarge: getFont('body'),
      bodyMedium: getFont('secondary'),
      bodySmall: getFont('caption'),
      labelLarge: getFont('control'),
      labelMedium: getFont('eyebrow'),
      labelSmall: getFont('chip'),
    },
  });
}

function createPaperColors(palette: Palette): Partial<MD3Theme['colors']> {
  const { card, tones } = palette;
  return {
    background: palette.page,
    onBackground: palette.body,
    surface: card,
    onSurface: palette.heading,
    surfaceVariant: palette.control,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: palette.control,
    onSurfaceDisabled: palette.muted,
    inverseSurface: palette.heading,
    inverseOnSurface: palette.page,
    inversePrimary: tones.accent.tint,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: tones.accent.tint,
    onPrimaryContainer: tones.accent.text,
    secondary: palette.accent,
    onSecondary: palette.onAccent,
    secondaryContainer: tones.accent.tint,
    onSecondaryContainer: tones.accent.text,
    tertiary: palette.notice,
    onTertiary: palette.onAccent,
    tertiaryContainer: tones.notice.tint,
    onTertiaryContainer: tones.notice.text,
    error: palette.danger,
    onError: palette.onAccent,
    errorContainer: tones.danger.tint,
    onErrorContainer: tones.danger.text,
    outline: palette.fieldBorder,
    outlineVariant: palette.divider,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

export function createPaperTheme(
  colorScheme: ColorScheme,
  language: keyof typeof scriptByLanguage,
): AppTheme {
  const palette = palettes[colorScheme];
  const script = scriptByLanguage[language];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, ...createPaperColors(palette) },
    fonts: createPaperFonts(script),
    palette,
    script,
  };
}

/** Requires a PaperProvider whose theme came from `createPaperTheme`. */
export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
