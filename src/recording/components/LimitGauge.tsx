import {
  formatLimit,
  removeDuplicates,
  type TemperatureLimits,
} from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, LIMITED_FONT_SCALE, radii, shadows, tones } from '../../theme';

const MARKER_SIZE = 24;
const LABEL_WIDTH = 80;
const MIN_MARGIN_C = 2;
const SINGLE_LIMIT_MARGIN_C = 12;

type Props = {
  limits: TemperatureLimits;
  valueC: number | null;
  markerColor: string;
};

/** A scale with the passing range in green and a marker at the reading. */
const LimitGauge = ({ limits: { minC, maxC }, valueC, markerColor }: Props) => {
  const limitValues = removeDuplicates(
    [minC, maxC].filter(limitC => limitC !== null),
  );
  const spanC = Math.max(...limitValues) - Math.min(...limitValues);
  const marginC =
    spanC === 0 ? SINGLE_LIMIT_MARGIN_C : Math.max(spanC, MIN_MARGIN_C);
  const scaleStartC = Math.min(...limitValues) - marginC;

  const getPercent = (temperatureC: number) =>
    Math.min(
      Math.max(((temperatureC - scaleStartC) / (spanC + 2 * marginC)) * 100, 0),
      100,
    );
  const startPercent = minC === null ? 0 : getPercent(minC);
  const endPercent = maxC === null ? 100 : getPercent(maxC);

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View
          style={[
            styles.passRange,
            {
              left: `${startPercent}%`,
              width: `${endPercent - startPercent}%`,
            },
          ]}
        />
      </View>
      {limitValues.map(limitC => (
        <AppText
          key={limitC}
          variant="detail"
          color={colors.secondaryText}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[styles.label, { left: `${getPercent(limitC)}%` }]}
        >
          {formatLimit(limitC)} °C
        </AppText>
      ))}
      {valueC !== null && (
        <View
          style={[
            styles.marker,
            { left: `${getPercent(valueC)}%`, backgroundColor: markerColor },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: { height: 46, marginHorizontal: MARKER_SIZE / 2 },
  track: {
    height: 10,
    marginTop: 7,
    borderRadius: radii.round,
    backgroundColor: tones.fail.soft,
    overflow: 'hidden',
  },
  passRange: { height: '100%', backgroundColor: tones.pass.soft },
  label: {
    position: 'absolute',
    top: 26,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: shadows.raised,
  },
});

export default LimitGauge;
