import { type CorrectiveActionInput, evaluateReadings } from '@trivet/domain';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Check } from '../../checks/Check';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import { describeFailedReadings } from '../describeFailedReadings';
import { type ReadingValues, toReadings } from '../readingValues';
import {
  toCorrectiveAction,
  useCorrectiveActionForm,
} from '../useCorrectiveActionForm';
import { useSaveRecord } from '../useSaveRecord';
import CorrectiveActionStep from './CorrectiveActionStep';
import ReadingStep from './ReadingStep';
import SaveBar from './SaveBar';

type Props = {
  check: Check;
  items: string[];
  timezone: string;
  nextCheck: Check | undefined;
  savedMessage: string | undefined;
  onSaved: (nextCheck?: Check) => void;
  onDirtyChange: (isDirty: boolean) => void;
  onBack?: () => void;
};

/** Records one temperature or pass/fail check: the reading, then a corrective action if it fails. */
const RecordForm = ({
  check,
  items,
  timezone,
  nextCheck,
  savedMessage,
  onSaved,
  onDirtyChange,
  onBack,
}: Props) => {
  const { instance, template } = check;
  const limits = template?.type === 'temperature' ? template : null;

  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { saveOnce, isSaving } = useSaveRecord();
  const [step, setStep] = useState<'reading' | 'correctiveAction'>('reading');
  const readingForm = useForm<ReadingValues>({
    defaultValues: { valueText: '', answers: items.map(() => null) },
  });
  const actionForm = useCorrectiveActionForm(
    template?.correctiveOptions ?? [],
    limits,
    instance.siteId,
  );
  const readings = toReadings(readingForm.watch(), items);

  const { isDirty } = readingForm.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const saveCheck = async (
    correctiveAction: CorrectiveActionInput | null,
    checkToOpen?: Check,
  ) => {
    if (
      await saveOnce({
        ...readings,
        correctiveAction,
        instance,
        template,
        timezone,
      })
    ) {
      onSaved(checkToOpen);
    }
  };

  const saveWithAction = (checkToOpen?: Check) =>
    actionForm.form.handleSubmit(values =>
      saveCheck(
        toCorrectiveAction(values, limits, dispatch(getAppTime())),
        checkToOpen,
      ),
    )();

  const openCorrectiveAction = () => {
    haptics.playWarning();
    setStep('correctiveAction');
  };

  return step === 'reading' ? (
    <ReadingStep
      check={check}
      items={items}
      timezone={timezone}
      control={readingForm.control}
      evaluation={evaluateReadings(readings, template)}
      savedMessage={savedMessage}
      saveBar={
        <SaveBar
          nextCheck={nextCheck}
          isSaving={isSaving}
          onSave={checkToOpen => saveCheck(null, checkToOpen)}
        />
      }
      onCorrectiveAction={openCorrectiveAction}
      onBack={onBack}
    />
  ) : (
    <CorrectiveActionStep
      checkName={check.name}
      failSummary={describeFailedReadings(readings, limits)}
      actionForm={actionForm}
      saveBar={
        <SaveBar
          nextCheck={nextCheck}
          isSaving={isSaving}
          onSave={saveWithAction}
        />
      }
      onBack={() => setStep('reading')}
    />
  );
};

export default RecordForm;
