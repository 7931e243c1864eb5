import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it requires a label and shows a pressed state. */
const Touchable = ({ style, role = 'button', ...pressableProps }: Props) => (
  <Pressable
    {...pressableProps}
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default Touchable;
