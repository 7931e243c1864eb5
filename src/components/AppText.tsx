import { Text, type TextProps } from 'react-native';
import { colors, type TextVariant, typography } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
};

const AppText = ({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}: Props) => (
  <Text {...textProps} style={[typography[variant], { color }, style]} />
);

export default AppText;
