import { type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles, sizes, spacing } from '../../theme';

/** Props that give a screen's ScrollView, FlatList or SectionList its column, gutters and insets. */
export function useScrollProps({ hasFloatingButton = false } = {}) {
  const insets = useSafeAreaInsets();
  const buttonClearance = hasFloatingButton ? sizes.button + spacing.gutter : 0;

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      commonStyles.column,
      styles.content,
      { paddingBottom: insets.bottom + spacing.gutter + buttonClearance },
    ],
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
});
