/** Spacing steps in dp. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  /** Vertical gap between cards. */
  cardGap: 14,
  /** Page gutter and card padding. */
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

/** Corner radii in dp. */
export const radius = {
  field: 12,
  tile: 14,
  image: 16,
  card: 24,
  fullBleedHero: 40,
  pill: 999,
} as const;

/** Fixed dimensions in dp. */
export const size = {
  touchTarget: 48,
  topBar: 64,
  tabBar: 64,
} as const;

export const PRESSED_OPACITY = 0.72;
export const DISABLED_OPACITY = 0.45;

export const motion = {
  fadeDurationMs: 180,
  controlSpring: { mass: 1, stiffness: 342, damping: 37 },
  sheetSpring: { mass: 1, stiffness: 439, damping: 34 },
} as const;
