import {
  type CorrectiveActionInput,
  evaluateReadings,
  isScheduled,
} from '@trivet/domain';
import { useEffect } from 'react';
import type { Check } from '../../checks/Check';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import { describeFailedReadings } from '../describeFailedReadings';
import DetailChips from '../details/DetailChips';
import { listTextKinds } from '../details/recordDetails';
import { useDraftMessage } from '../drafts/useDraftMessage';
import { useExclusiveForm } from '../drafts/useExclusiveForm';
import { hasReading, toReadings } from '../readingValues';
import { toCorrectiveAction } from '../useCorrectiveActionForm';
import { useEarlyConfirmation } from '../useEarlyConfirmation';
import { useMidnightClose } from '../useMidnightClose';
import { useRecordForm } from '../useRecordForm';
import AlreadyRecordedNotice from './AlreadyRecordedNotice';
import CorrectiveActionStep from './CorrectiveActionStep';
import ReadingStep from './ReadingStep';
import SaveBar from './SaveBar';
import SkipChip from './SkipChip';

type Props = {
  check: Check;
  items: string[];
  timezone: string;
  nextCheck: Check | undefined;
  savedMessage: string | undefined;
  onSaved: (nextCheck?: Check) => void;
  /** Closes the form without saving or discarding its draft. */
  onClose: () => void;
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
  onClose,
  onDirtyChange,
  onBack,
}: Props) => {
  const { instance, template } = check;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const confirmIfEarly = useEarlyConfirmation(instance);
  const form = useRecordForm(check, items, timezone);
  const { actionForm, isDirty, isSaving } = form;
  const draftMessage = useDraftMessage(form, timezone);
  const readings = toReadings(form.readingValues, items);
  // A skip is not offered beside a reading, which it could otherwise hide.
  const canSkip = isScheduled(instance) && !hasReading(form.readingValues);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  useExclusiveForm(instance.id, onClose);
  useMidnightClose(timezone, isDirty, onClose);

  const saveCheck = async (
    correctiveAction: CorrectiveActionInput | null,
    checkToOpen?: Check,
  ) => {
    if (
      (await confirmIfEarly()) &&
      (await form.storeRecord(readings, correctiveAction))
    ) {
      onSaved(checkToOpen);
    }
  };

  const saveWithAction = (checkToOpen?: Check) =>
    actionForm.form.handleSubmit(values =>
      saveCheck(
        toCorrectiveAction(values, actionForm.limits, dispatch(getAppTime())),
        checkToOpen,
      ),
    )();

  const skipCheck = async (skipReason: string) => {
    const isStored = await form.storeRecord({ skipReason }, null);
    if (isStored) {
      onSaved();
    }
    return isStored;
  };

  const openCorrectiveAction = () => {
    haptics.playWarning();
    form.setStep('correctiveAction');
  };

  const conflictNotice = (
    <AlreadyRecordedNotice instanceId={instance.id} timezone={timezone} />
  );

  return form.step === 'reading' ? (
    <ReadingStep
      check={check}
      items={items}
      timezone={timezone}
      control={form.control}
      evaluation={evaluateReadings(readings, template)}
      savedMessage={savedMessage}
      draftMessage={draftMessage}
      notices={conflictNotice}
      chips={
        <DetailChips
          {...form.detailProps}
          siteId={instance.siteId}
          textKinds={listTextKinds(template)}
          isSingleRow
        >
          {canSkip && <SkipChip template={template} onSkip={skipCheck} />}
        </DetailChips>
      }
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
      failSummary={describeFailedReadings(readings, actionForm.limits)}
      actionForm={actionForm}
      notices={
        <>
          {draftMessage ? (
            <Notice tone="info" icon="refresh-outline" message={draftMessage} />
          ) : null}
          {conflictNotice}
        </>
      }
      saveBar={
        <SaveBar
          nextCheck={nextCheck}
          isSaving={isSaving}
          onSave={saveWithAction}
        />
      }
      onBack={() => form.setStep('reading')}
    />
  );
};

export default RecordForm;
