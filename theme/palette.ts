export type ColorScheme = 'light' | 'dark';

/** Semantic colour pairs for chips, icon tiles and notices. */
export type Tone = 'accent' | 'neutral' | 'notice' | 'danger' | 'success' | 'violet';

/** Colour steps of the AQI and UV scales, from least to most severe. */
export type BandColor = 'green' | 'yellow' | 'orange' | 'red' | 'purple' | 'maroon';

export interface Gradient {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
}

/** Foreground colours, accepted by name in the `color` prop of Text and Icon. */
export interface ForegroundColors {
  heading: string;
  body: string;
  muted: string;
  accent: string;
  onAccent: string;
  danger: string;
  notice: string;
  success: string;
  violet: string;
  onHero: string;
  onHeroMuted: string;
  onHeroAccent: string;
}

export type ForegroundColor = keyof ForegroundColors;

export interface Palette extends ForegroundColors {
  page: string;
  card: string;
  control: string;
  track: string;
  thumb: string;
  tabBar: string;
  divider: string;
  fieldBorder: string;
  buttonBorder: string;
  pressed: string;
  scrim: string;
  heroControl: string;
  heroDivider: string;
  heroSheen: string;
  /** For chart lines and shapes only: its contrast is too low for text. */
  chartLine: string;
  /** Fills of the weather glyphs. */
  sky: Record<'sun' | 'cloud' | 'cloudOnHero' | 'rain', string>;
  tones: Record<Tone, { text: string; tint: string }>;
  /** `fill` is for shapes only; `text` has a contrast of at least 4.5 on card and page. */
  bands: Record<BandColor, { text: string; fill: string }>;
  gradients: Record<'hero' | 'emergency' | 'primary', Gradient>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'floating', string | undefined>;
}

const heroColors = {
  onHero: '#FFFFFF',
  onHeroMuted: '#CDD7E5',
  onHeroAccent: '#8FDCF5',
  heroControl: 'rgba(255, 255, 255, 0.14)',
  heroDivider: 'rgba(255, 255, 255, 0.16)',
  heroSheen: 'rgba(255, 255, 255, 0.05)',
};

const emergencyGradient: Gradient = { colors: ['#C5362C', '#9A1C18'] };

const light: Palette = {
  ...heroColors,
  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4F6885',
  accent: '#0E6B93',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  notice: '#8A5200',
  success: '#256B37',
  violet: '#7433A0',
  page: '#F4EEE3',
  card: '#FFFFFF',
  control: '#FBF8F3',
  track: '#E6E2D9',
  thumb: '#FFFFFF',
  tabBar: '#FCFAF6',
  divider: 'rgba(12, 37, 71, 0.09)',
  fieldBorder: '#6D849E',
  buttonBorder: 'rgba(12, 37, 71, 0.2)',
  pressed: 'rgba(12, 37, 71, 0.055)',
  scrim: 'rgba(0, 0, 0, 0.35)',
  chartLine: '#D9871F',
  sky: { sun: '#F5B040', cloud: '#A9C4DE', cloudOnHero: '#F1F6FB', rain: '#3FA9DB' },
  tones: {
    accent: { text: '#0E6B93', tint: '#E8F7FD' },
    neutral: { text: '#4F6885', tint: '#F4EEE3' },
    notice: { text: '#8A5200', tint: '#FCF0DC' },
    danger: { text: '#B3261E', tint: '#FAE6E5' },
    success: { text: '#256B37', tint: '#E6F4E9' },
    violet: { text: '#7433A0', tint: '#F0E7F6' },
  },
  bands: {
    green: { text: '#256B37', fill: '#4CAF63' },
    yellow: { text: '#735C00', fill: '#E8C93A' },
    orange: { text: '#9C4700', fill: '#F08F35' },
    red: { text: '#B3261E', fill: '#DE4B43' },
    purple: { text: '#7433A0', fill: '#9456BE' },
    maroon: { text: '#7A1232', fill: '#8A2444' },
  },
  gradients: {
    hero: { colors: ['#0A1936', '#0C2547', '#123A66'], locations: [0, 0.55, 1] },
    emergency: emergencyGradient,
    primary: { colors: ['#147BA8', '#0E6B93'] },
  },
  shadows: {
    card: '0 18px 50px -24px rgba(9, 28, 61, 0.28)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.13)',
  },
};

const dark: Palette = {
  ...heroColors,
  heading: '#FFFFFF',
  body: '#CDD7E5',
  muted: '#ACBAD0',
  accent: '#8FDCF5',
  onAccent: '#0A1936',
  danger: '#FF9A92',
  notice: '#F4C87B',
  success: '#7FD08F',
  violet: '#D3A8F5',
  page: '#0A1936',
  card: '#122C52',
  control: '#1B3A66',
  track: 'rgba(255, 255, 255, 0.07)',
  thumb: '#244A7D',
  tabBar: '#0E2143',
  divider: 'rgba(255, 255, 255, 0.12)',
  fieldBorder: '#7F93B0',
  buttonBorder: 'rgba(255, 255, 255, 0.28)',
  pressed: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  chartLine: '#F5B040',
  sky: { sun: '#F5B040', cloud: '#E3ECF6', cloudOnHero: '#F1F6FB', rain: '#8FDCF5' },
  tones: {
    accent: { text: '#8FDCF5', tint: '#17456B' },
    neutral: { text: '#ACBAD0', tint: '#1B3A66' },
    notice: { text: '#F4C87B', tint: '#33302C' },
    danger: { text: '#FF9A92', tint: '#2F3050' },
    success: { text: '#7FD08F', tint: '#1A3E54' },
    violet: { text: '#D3A8F5', tint: '#243261' },
  },
  bands: {
    green: { text: '#7FD08F', fill: '#4CAF63' },
    yellow: { text: '#EBD25A', fill: '#E8C93A' },
    orange: { text: '#FFAE66', fill: '#F08F35' },
    red: { text: '#FF9A92', fill: '#DE4B43' },
    purple: { text: '#D3A8F5', fill: '#9456BE' },
    maroon: { text: '#FF9EC0', fill: '#8A2444' },
  },
  gradients: {
    hero: { colors: ['#124E76', '#143A66'] },
    emergency: emergencyGradient,
    primary: { colors: ['#8FDCF5', '#8FDCF5'] },
  },
  shadows: { card: undefined, floating: undefined },
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
