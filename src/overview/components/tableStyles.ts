import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

export const COLUMN_NAMES = [
  'kitchen',
  'completion',
  'recentDays',
  'status',
  'alerts',
  'lastSync',
] as const;

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  kitchen: { flex: 4 },
  completion: { flex: 3 },
  recentDays: { width: 190 },
  status: { flex: 5 },
  alerts: { width: 56 },
  lastSync: { width: 112 },
});
