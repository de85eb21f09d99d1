export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The horizontal margin of a screen. */
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { small: 12, card: 16, large: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  compactButton: 36,
  pillTab: 40,
  header: 56,
  tabBar: 56,
  readingColumn: 600,
  hairline: 1,
} as const;

export const durationsMs = { short: 150, medium: 250 } as const;
