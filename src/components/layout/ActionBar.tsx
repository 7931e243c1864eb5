import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, commonStyles, spacing, useLayout } from '../../theme';

type Props = {
  /** Buttons, which share the width equally. */
  children: ReactNode;
  isNarrow?: boolean;
};

const ActionBar = ({ children, isNarrow = false }: Props) => {
  const insets = useSafeAreaInsets();
  const padding = useLayout().isShort ? spacing.sm : spacing.md;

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
        ]}
      >
        {Children.map(
          children,
          button => button && <View style={commonStyles.fill}>{button}</View>,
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
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
  },
});

export default ActionBar;
