import { View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

type Props = ViewProps & { gap?: keyof typeof spacing };

/** A column with even gaps. */
const Stack = ({ gap = 'sm', style, ...viewProps }: Props) => (
  <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />
);

export default Stack;
