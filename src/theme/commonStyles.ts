import { StyleSheet } from 'react-native';
import { colors, shadows } from './colors';
import { radii, sizes, spacing } from './metrics';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  centeredText: { textAlign: 'center' },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  narrowColumn: {
    width: '100%',
    maxWidth: sizes.narrowColumn,
    alignSelf: 'center',
  },
  fullWidth: { maxWidth: '100%' },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  inputBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
