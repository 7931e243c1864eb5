import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import { joinLabels } from '../../i18n/formatters';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  type Tone,
  tones,
} from '../../theme';

const MARKER_SIZE = 36;

export type TrackerStep = {
  title: string;
  lines: string[];
  icon: IconName;
  /** `neutral` for a step that has not been reached. */
  tone: Tone;
};

type Props = { steps: TrackerStep[] };

/** Returns the colour of the connector that leads to `step`. */
function getConnectorColor(step: TrackerStep | undefined): string {
  if (!step) {
    return colors.transparent;
  }
  return step.tone === 'neutral' ? colors.border : tones.pass.text;
}

const Connector = ({ color }: { color: string }) => (
  <View style={[styles.connector, { backgroundColor: color }]} />
);

const Marker = ({ icon, tone }: Pick<TrackerStep, 'icon' | 'tone'>) => {
  const isReached = tone !== 'neutral';
  const { text, soft } = tones[tone];

  return (
    <View style={[styles.marker, { backgroundColor: isReached ? text : soft }]}>
      <Icon name={icon} color={isReached ? colors.inverseText : text} />
    </View>
  );
};

const StageTracker = ({ steps }: Props) => (
  <View style={styles.steps}>
    {steps.map((step, index) => (
      <View
        key={step.title}
        accessible
        aria-label={joinLabels(step.title, ...step.lines)}
        style={commonStyles.fill}
      >
        <View style={styles.markerRow}>
          <Connector color={getConnectorColor(index > 0 ? step : undefined)} />
          <Marker icon={step.icon} tone={step.tone} />
          <Connector color={getConnectorColor(steps[index + 1])} />
        </View>
        <AppText
          variant="label"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={commonStyles.centeredText}
        >
          {step.title}
        </AppText>
        <AppText
          variant="caption"
          color={colors.secondaryText}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={commonStyles.centeredText}
        >
          {step.lines.join('\n')}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  markerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
  },
  connector: { flex: 1, height: 4 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default StageTracker;
