import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, type TextVariant, typography } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
};

/** A no-break space keeps a temperature and its unit on one line. */
function preventUnitWrap(child: ReactNode): ReactNode {
  return typeof child === 'string' ? child.replace(/ °C/g, '\u00A0°C') : child;
}

const AppText = ({
  variant = 'body',
  color = colors.text,
  style,
  children,
  ...textProps
}: Props) => (
  <Text {...textProps} style={[typography[variant], { color }, style]}>
    {Children.map(children, preventUnitWrap)}
  </Text>
);

export default AppText;
