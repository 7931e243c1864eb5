import {
  type CoolingProgress,
  type CoolingReading,
  formatLimit,
  formatTemperature,
  getLocalTime,
} from '@trivet/domain';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { describeDuration } from '../../checks/describeCoolingFailure';
import Card from '../../components/Card';
import { describeLimits } from '../../i18n/formatters';
import { radii, spacing, type Tone } from '../../theme';
import { describeDeadline, formatShortDuration } from '../coolingTimes';
import CountdownRing from './CountdownRing';
import StageTracker, { type TrackerStep } from './StageTracker';

const TONE_BY_STATUS: Record<CoolingProgress['status'], Tone> = {
  cooling: 'info',
  overdue: 'warning',
  passed: 'pass',
  failed: 'fail',
};

type Props = {
  start: CoolingReading;
  progress: CoolingProgress;
  timezone: string;
};

function listSteps({ start, progress, timezone }: Props): TrackerStep[] {
  const { stages, currentStage, status } = progress;

  const buildMetStep = (
    title: string,
    reading: CoolingReading,
  ): TrackerStep => ({
    title,
    lines: [
      formatTemperature(reading.valueC),
      t('cooling.timer.at', { time: getLocalTime(reading.at, timezone) }),
    ],
    icon: 'checkmark',
    tone: 'pass',
  });

  const stageSteps = stages.map((stage): TrackerStep => {
    const title =
      stage === stages.at(-1)
        ? t('cooling.timer.finalStep')
        : describeDuration(stage.durationMins);
    if (stage.metBy) {
      return buildMetStep(title, stage.metBy);
    }
    const lines = [
      describeLimits({ minC: null, maxC: stage.limitC }),
      t('cooling.timer.by', { time: getLocalTime(stage.deadline, timezone) }),
    ];
    if (stage !== currentStage) {
      return { title, lines, icon: 'snow-outline', tone: 'neutral' };
    }
    const icon = status === 'failed' ? 'close' : 'thermometer-outline';
    return { title, lines, icon, tone: TONE_BY_STATUS[status] };
  });
  return [buildMetStep(t('cooling.timer.startStep'), start), ...stageSteps];
}

function getRingTitle({ status, remainingMins }: CoolingProgress): string {
  if (status !== 'cooling') {
    return t(`cooling.timer.${status}`);
  }
  return remainingMins === 0
    ? t('cooling.timer.lastMinute')
    : formatShortDuration(remainingMins);
}

const TimerCard = (props: Props) => {
  const { progress, timezone } = props;
  const { status, currentStage, remainingMins } = progress;
  const isCooling = status === 'cooling';

  return (
    <Card style={styles.card}>
      <CountdownRing
        title={getRingTitle(progress)}
        caption={
          isCooling && remainingMins > 0
            ? t('cooling.timer.toReach', {
                limit: formatLimit(currentStage.limitC),
              })
            : describeDeadline(currentStage, timezone)
        }
        fraction={
          isCooling
            ? Math.max(1 - remainingMins / currentStage.durationMins, 0)
            : 1
        }
        tone={TONE_BY_STATUS[status]}
      />
      <StageTracker steps={listSteps(props)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxl,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
  },
});

export default TimerCard;
