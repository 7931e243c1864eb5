import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import Logo from '../components/brand/Logo';
import { colors, sizes, spacing, useLayout } from '../theme';
import type { MainTabParamList } from '../types/navigation';
import TabButton from './TabButton';

/** A bottom bar on a phone and a rail on a tablet. */
const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) => {
  const { isTablet, isShort } = useLayout();
  const style = isTablet
    ? [styles.rail, { paddingTop: insets.top, width: sizes.rail + insets.left }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingRight: insets.right },
      ];

  return (
    <View role="tablist" style={[style, { paddingLeft: insets.left }]}>
      {/* A phone in landscape has room for the tabs only. */}
      {isTablet && !isShort && (
        <View style={styles.logo}>
          <Logo size={48} />
        </View>
      )}
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof MainTabParamList}
          badge={descriptors[route.key]?.options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  rail: {
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  logo: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default TabBar;
