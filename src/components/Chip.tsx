import { StyleSheet } from 'react-native';
import { colors, commonStyles, radii, sizes } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const CHIP_HEIGHT = 44;

type Props = {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
};

const Chip = ({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
}: Props) => {
  const color = isSelected ? colors.inverseText : colors.text;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    minWidth: CHIP_HEIGHT,
    maxWidth: 300,
    paddingHorizontal: 13,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default Chip;
