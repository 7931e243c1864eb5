import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import { joinLabels } from '../../i18n/formatters';
import { colors, LIMITED_FONT_SCALE, type Tone, tones } from '../../theme';

const SIZE = 196;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
/** A longer title would reach the ring at full size. */
const MAX_FULL_SIZE_LENGTH = 6;

type Props = {
  title: string;
  caption: string;
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
};

const CountdownRing = ({ title, caption, fraction, tone }: Props) => (
  <View
    accessible
    role="timer"
    aria-label={joinLabels(title, caption)}
    style={styles.ring}
  >
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...CIRCLE_PROPS} stroke={colors.control} />
      <Circle
        {...CIRCLE_PROPS}
        stroke={tones[tone].solid}
        strokeLinecap="round"
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
    <AppText
      variant="display"
      allowFontScaling={false}
      style={title.length <= MAX_FULL_SIZE_LENGTH && styles.fullSizeTitle}
    >
      {title}
    </AppText>
    <AppText
      variant="detail"
      color={colors.secondaryText}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fullSizeTitle: { fontSize: 42, lineHeight: 50, letterSpacing: -1 },
});

export default CountdownRing;
