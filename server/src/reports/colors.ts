import { EMAIL_COLORS } from '../mail/layout';

/** Colour only repeats what a word or a shape says, so a black-and-white print loses nothing. */
export const REPORT_COLORS = {
  ...EMAIL_COLORS,
  accent: '#E65C00',
  panel: '#F4F7FB',
  fail: '#C62828',
  failTint: '#FFF2F2',
  late: '#92400E',
  passTint: '#E1F1E2',
  pass: '#43A047',
  warning: '#F59E0B',
};
