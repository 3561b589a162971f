import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

/** Argument for expo-font's `useFonts`. Each weight is its own family. */
export const fontAssets = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

export type Script = 'latin' | 'devanagari';
export type FontWeight = 'regular' | 'semibold' | 'bold' | 'extrabold';

const fontFamilies: Record<Script, Record<FontWeight, keyof typeof fontAssets>> = {
  latin: {
    regular: 'Figtree_400Regular',
    semibold: 'Figtree_600SemiBold',
    bold: 'Figtree_700Bold',
    extrabold: 'Figtree_800ExtraBold',
  },
  devanagari: {
    regular: 'NotoSansDevanagari_400Regular',
    semibold: 'NotoSansDevanagari_600SemiBold',
    bold: 'NotoSansDevanagari_700Bold',
    extrabold: 'NotoSansDevanagari_700Bold',
  },
};

type Metrics = readonly [fontSize: number, lineHeight: number, letterSpacing?: number];

// Devanagari needs taller lines for its matras, and letter spacing would break its headstroke.
const textVariants = {
  reading: { weight: 'extrabold', latin: [58, 60, -1.7], devanagari: [48, 70] },
  readingCompact: { weight: 'extrabold', latin: [34, 40, -1], devanagari: [30, 44] },
  display: { weight: 'bold', latin: [34, 39, -0.8], devanagari: [30, 44] },
  screenTitle: { weight: 'bold', latin: [28, 32, -0.5], devanagari: [26, 38] },
  title: { weight: 'bold', latin: [23, 28, -0.2], devanagari: [22, 32] },
  lead: { weight: 'semibold', latin: [21, 27], devanagari: [20, 30] },
  statistic: { weight: 'bold', latin: [21, 27], devanagari: [20, 30] },
  headline: { weight: 'semibold', latin: [16, 22], devanagari: [16, 25] },
  body: { weight: 'regular', latin: [16, 24], devanagari: [17, 28] },
  secondary: { weight: 'regular', latin: [15, 22], devanagari: [15, 24] },
  control: { weight: 'semibold', latin: [14, 20], devanagari: [14, 22] },
  caption: { weight: 'regular', latin: [12.5, 17], devanagari: [13, 20] },
  chip: { weight: 'bold', latin: [12, 16], devanagari: [13, 20] },
  tab: { weight: 'semibold', latin: [12, 16], devanagari: [12, 18] },
  eyebrow: { weight: 'bold', latin: [12, 16, 1.44], devanagari: [14, 22] },
} satisfies Record<string, { weight: FontWeight } & Record<Script, Metrics>>;

export type TextVariant = keyof typeof textVariants;

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Mixed text counts as Devanagari, because only that family covers both scripts. */
export function detectScript(text: string): Script {
  return DEVANAGARI_PATTERN.test(text) ? 'devanagari' : 'latin';
}

export function getFontStyle(variant: TextVariant, script: Script, weight?: FontWeight) {
  const definition = textVariants[variant];
  const [fontSize, lineHeight, letterSpacing = 0]: Metrics = definition[script];
  const fontFamily = fontFamilies[script][weight ?? definition.weight];
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}
