export const colors = {
  /** Icons, focus and progress. Too light to carry text: use `primary`. */
  accent: '#E65C00',
  accentTint: '#FFF5EF',
  accentSoft: '#FFE3D1',
  primary: '#BF4C00',
  gradientStart: '#C94F00',
  gradientEnd: '#CE2169',

  page: '#F8F9FA',
  surface: '#FFFFFF',
  inset: '#F8FAFD',
  control: '#F1F5F9',

  text: '#1E293B',
  secondaryText: '#5B6B82',
  inverseText: '#FFFFFF',

  hairline: '#EEF0F4',
  border: '#E2E8F0',
  controlBorder: '#8492A6',

  inverseTrack: 'rgba(255, 255, 255, 0.3)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  transparent: 'transparent',
} as const;

/** `text` is legible on `tint`. `solid` and `soft` fill shapes that carry no text. */
export const tones = {
  pass: { text: '#2E7D32', tint: '#E8F5E9', solid: '#43A047', soft: '#7BC67E' },
  fail: { text: '#C62828', tint: '#FFF2F2', solid: '#C62828', soft: '#FBD3D3' },
  warning: {
    text: '#92400E',
    tint: '#FEF3C7',
    solid: '#F59E0B',
    soft: '#FDE68A',
  },
  info: { text: '#1565C0', tint: '#E8F1FD', solid: '#1976D2', soft: '#BBD7F7' },
  neutral: {
    text: '#475569',
    tint: '#F1F5F9',
    solid: '#CBD5E1',
    soft: '#E2E8F0',
  },
  brand: {
    text: colors.primary,
    tint: colors.accentTint,
    solid: colors.accent,
    soft: colors.accentSoft,
  },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 2px 8px rgba(15, 23, 42, 0.2)',
  floatingButton: '0 6px 16px rgba(191, 76, 0, 0.35)',
} as const;
