export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 16,
} as const;

export const radii = {
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 52,
  button: 56,
  iconTile: 44,
  /** Maximum width of a form or list, including its gutters. */
  column: 680,
  /** Maximum width of the keypad, a dialog or a sign-in form. */
  narrowColumn: 514,
  listPane: 430,
  rail: 92,
} as const;

export const breakpoints = { tablet: 768, splitView: 1000 } as const;

export const durations = { short: 150, standard: 250 } as const;
