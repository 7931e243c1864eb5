import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import type { Option } from './form/Option';
import Icon from './Icon';
import Touchable from './Touchable';

type Props<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Switches between the views of one screen. */
const SegmentedTabs = <Value,>({ options, value, onChange }: Props<Value>) => (
  <View role="tablist" style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? colors.primary : colors.secondaryText;
      return (
        <Touchable
          key={option.label}
          role="tab"
          aria-label={option.label}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.tab, isSelected && styles.selected]}
        >
          {option.icon && <Icon name={option.icon} color={color} />}
          <AppText
            variant="bodyStrong"
            color={color}
            style={commonStyles.shrink}
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: spacing.xs,
    borderColor: colors.control,
  },
  selected: { backgroundColor: colors.surface },
});

export default SegmentedTabs;
