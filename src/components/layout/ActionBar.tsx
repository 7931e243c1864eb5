import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, commonStyles, spacing, useLayout } from '../../theme';

type Props = {
  /** Buttons, which share the width equally, or stack on a phone with large text. */
  children: ReactNode;
  isNarrow?: boolean;
};

const ActionBar = ({ children, isNarrow = false }: Props) => {
  const insets = useSafeAreaInsets();
  const { isShort, isTablet, hasLargeText } = useLayout();
  const isRow = isTablet || !hasLargeText;
  const padding = isShort ? spacing.sm : spacing.md;

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: padding, paddingBottom: insets.bottom + padding },
      ]}
    >
      <View
        style={[
          isNarrow ? commonStyles.narrowColumn : commonStyles.column,
          styles.buttons,
          isRow && styles.row,
        ]}
      >
        {Children.map(
          children,
          button =>
            button && <View style={isRow && commonStyles.fill}>{button}</View>,
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  buttons: { gap: 10, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
});

export default ActionBar;
