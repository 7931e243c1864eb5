import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.primary, color: colors.inverseText },
  secondary: { backgroundColor: colors.control, color: colors.text },
  destructive: { backgroundColor: tones.fail.text, color: colors.inverseText },
  link: { backgroundColor: colors.transparent, color: colors.primary },
};
const DISABLED_COLORS = {
  backgroundColor: colors.control,
  color: colors.secondaryText,
};

export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
};

type Props = ButtonAction & {
  variant?: keyof typeof VARIANT_COLORS;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) => {
  const { backgroundColor, color } = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
