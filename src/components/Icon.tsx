import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { colors } from '../theme';

export type IconName = IoniconsIconName;

type Props = {
  name: IconName;
  size?: number;
  color?: string;
};

/** Decorative: the control or text beside it carries the label. */
const Icon = ({ name, size = 20, color = colors.text }: Props) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
