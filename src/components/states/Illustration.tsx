import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { colors, radii, shadows, type Tone, tones } from '../../theme';
import Icon, { type IconName } from '../Icon';

type Props = {
  icon: IconName;
  tone: Tone;
};

/** A clipboard with `icon` on a medallion. */
const Illustration = ({ icon, tone }: Props) => {
  const { text, tint, soft, solid } = tones[tone];

  return (
    <View aria-hidden>
      <Svg width={180} height={148} viewBox="0 0 180 148">
        <Circle cx={88} cy={72} r={68} fill={tint} />
        <Ellipse cx={88} cy={134} rx={48} ry={5} fill={soft} opacity={0.6} />
        <Rect
          x={50}
          y={26}
          width={76}
          height={100}
          rx={12}
          fill={colors.surface}
          stroke={soft}
          strokeWidth={2}
        />
        <Rect x={71} y={18} width={34} height={16} rx={6} fill={solid} />
        <Path
          d="M82 56h30M82 78h24M82 100h16"
          stroke={colors.border}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M62 56l4 4 7-8M62 78l4 4 7-8M62 100l4 4 7-8M22 34v10M17 39h10"
          fill="none"
          stroke={solid}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={158} cy={36} r={5} fill={soft} />
        <Circle cx={16} cy={102} r={3.5} fill={soft} />
      </Svg>
      <View style={styles.medallion}>
        <Icon name={icon} size={30} color={text} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  medallion: {
    position: 'absolute',
    right: 20,
    bottom: 14,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});

export default Illustration;
