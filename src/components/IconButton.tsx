import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const IconButton = ({
  icon,
  label,
  onPress,
  isDisabled = false,
  style,
}: Props) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <Icon
      name={icon}
      size={22}
      color={isDisabled ? colors.controlBorder : colors.text}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
});

export default IconButton;
