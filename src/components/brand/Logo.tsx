import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

type Props = {
  size: number;
  color?: string;
};

const Logo = ({ size, color = colors.accent }: Props) => (
  <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
    <Path
      d="M10.7 26a13.3 13.3 0 1 0 26.6 0a13.3 13.3 0 1 0 -26.6 0M24 12.7V6M12.5 32.65L6.7 36M35.5 32.65L41.3 36M18.2 26.4l4 4l8 -8.4"
      fill="none"
      stroke={color}
      strokeWidth={3.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default Logo;
