import { EMAIL_COLORS } from '../mail/layout';

/** Each colour duplicates a label or a shape, so a monochrome print loses no information. */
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
