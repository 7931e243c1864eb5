import type { Evaluation } from '@trivet/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Check } from '../../checks/Check';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import type { ReadingValues } from '../readingValues';
import { useTimingWarning } from '../useTimingWarning';
import CheckHeader from './CheckHeader';
import Checklist from './Checklist';
import PreviousReading from './PreviousReading';
import TemperatureEntry from './TemperatureEntry';

type Props = {
  check: Check;
  items: string[];
  timezone: string;
  control: Control<ReadingValues>;
  evaluation: Evaluation;
  /** Confirms the previous check of a round. */
  savedMessage: string | undefined;
  draftMessage: string | undefined;
  notices: ReactNode;
  chips: ReactNode;
  saveBar: ReactNode;
  onCorrectiveAction: () => void;
  onBack?: () => void;
};

const ReadingStep = ({
  check,
  items,
  timezone,
  control,
  evaluation,
  savedMessage,
  draftMessage,
  notices,
  chips,
  saveBar,
  onCorrectiveAction,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const { instance, template } = check;
  const { field: valueText } = useController({ control, name: 'valueText' });
  const { field: answers } = useController({ control, name: 'answers' });
  const answeredCount = answers.value.filter(Boolean).length;
  const unansweredCount = items.length - answeredCount;

  const savedBadge = savedMessage ? (
    <Badge tone="pass" icon="checkmark-circle" label={savedMessage} isLarge />
  ) : null;
  const timingWarning = useTimingWarning(instance);
  const timingBadge = timingWarning ? (
    <Badge tone="warning" icon="time-outline" label={timingWarning} isLarge />
  ) : null;
  const draftBadge = draftMessage ? (
    <Badge tone="info" icon="refresh-outline" label={draftMessage} isLarge />
  ) : null;
  const statusBadge = draftBadge ?? savedBadge ?? timingBadge;

  const renderActions = (incompleteLabel: string) =>
    evaluation.isValid && evaluation.outcome !== 'fail' ? (
      saveBar
    ) : (
      <ActionBar isNarrow>
        <Button
          label={
            evaluation.isValid
              ? t('recording.recordCorrectiveAction')
              : incompleteLabel
          }
          trailingIcon={evaluation.isValid ? 'arrow-forward' : undefined}
          isDisabled={!evaluation.isValid}
          onPress={onCorrectiveAction}
        />
      </ActionBar>
    );

  return template?.type === 'temperature' ? (
    <Screen>
      <CheckHeader check={check} timezone={timezone} onBack={onBack} />
      <TemperatureEntry
        valueText={valueText.value}
        limits={template}
        onChange={valueText.onChange}
      >
        {notices}
        {/* The previous reading appears only after typing, so that it cannot be copied. */}
        <View style={styles.statusLine}>
          {valueText.value === '' || draftBadge
            ? statusBadge
            : evaluation.isValid && (
                <PreviousReading instance={instance} timezone={timezone} />
              )}
        </View>
        {chips}
      </TemperatureEntry>
      {renderActions(t('recording.enterTemperature'))}
    </Screen>
  ) : (
    <Screen>
      <CheckHeader
        check={check}
        timezone={timezone}
        progressText={t('recording.answeredCount', {
          answeredCount,
          itemCount: items.length,
        })}
        onBack={onBack}
      />
      <Checklist
        items={items}
        answers={answers.value}
        onChange={answers.onChange}
      >
        {statusBadge && <View style={styles.statusLine}>{statusBadge}</View>}
        {notices}
        {chips}
      </Checklist>
      {renderActions(
        unansweredCount > 0
          ? t('recording.leftToAnswer', { count: unansweredCount })
          : t('recording.needsPassOrFail'),
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  statusLine: { minHeight: 28, alignItems: 'center', justifyContent: 'center' },
});

export default ReadingStep;
