import type { StageProgress } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCoolingFailure } from '../../checks/describeCoolingFailure';
import type { BadgeProps } from '../../components/Badge';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { describeFieldError } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import TemperatureEntry from '../../recording/components/TemperatureEntry';
import { describeDeadline } from '../coolingTimes';
import { type StepCallbacks, useDirtyStep } from '../useDirtyStep';
import { type ReadingFormOptions, useReadingForm } from '../useReadingForm';
import ReadingTimeChip from './ReadingTimeChip';

type Props = ReadingFormOptions &
  StepCallbacks & {
    dish: string;
    timezone: string;
    /** The stage to meet next. The start reading has none. */
    stage?: StageProgress;
  };

const CoolingReadingStep = ({
  dish,
  timezone,
  stage,
  onBack,
  onDirtyChange,
  ...formOptions
}: Props) => {
  const { t } = useTranslation();
  const form = useReadingForm(formOptions);
  const { previousReadings, limits } = formOptions;
  const { reading, effect } = form;

  const requestBack = useDirtyStep(form.valueText !== '', {
    onBack,
    onDirtyChange,
  });
  useHardwareBack(true, requestBack);

  const getOutcomeBadge = (): BadgeProps => {
    const errorMessage = describeFieldError(form.errorCode);
    if (errorMessage) {
      return { tone: 'warning', icon: 'alert-circle', label: errorMessage };
    }
    if (!stage) {
      return { tone: 'neutral', label: t('cooling.reading.startHint') };
    }
    const limitText = describeDeadline(stage, timezone);
    switch (effect) {
      case 'passed':
      case 'stageMet':
        return {
          tone: 'pass',
          icon: 'checkmark-circle',
          label: t(`cooling.reading.${effect}`),
        };
      case 'stillCooling':
        return {
          tone: 'info',
          icon: 'time',
          label: joinDetails(t('cooling.reading.stillCooling'), limitText),
        };
      case 'failed': {
        const failure = describeCoolingFailure(
          [...previousReadings, reading],
          limits,
        );
        return {
          tone: 'fail',
          icon: 'warning',
          label: failure?.title ?? limitText,
        };
      }
      default:
        return { tone: 'neutral', label: limitText };
    }
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(
          stage ? 'cooling.reading.title' : 'cooling.reading.startTitle',
        )}
        subtitle={dish}
        onBack={requestBack}
      />
      <TemperatureEntry
        valueText={form.valueText}
        limits={{ minC: null, maxC: stage?.limitC ?? null }}
        outcomeBadge={getOutcomeBadge()}
        onChange={form.setValueText}
      >
        <View style={styles.timeField}>
          <ReadingTimeChip
            pickedTime={form.pickedTime}
            previousReadingAt={previousReadings.at(-1)?.at}
            timezone={timezone}
            onChange={form.setPickedTime}
          />
        </View>
      </TemperatureEntry>
      <ActionBar isNarrow>
        <Button
          label={t(stage ? 'cooling.reading.save' : 'cooling.reading.start')}
          isDisabled={!reading}
          onPress={form.submitReading}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  timeField: { alignItems: 'center' },
});

export default CoolingReadingStep;
