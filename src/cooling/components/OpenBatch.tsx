import {
  buildAdhocInstance,
  type CoolingReading,
  type CorrectiveActionInput,
  getCoolingLimits,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import { useConfirmation } from '../../context/ConfirmationContext';
import type { PaneCallbacks } from '../../recording/paneCallbacks';
import { useSaveRecord } from '../../recording/useSaveRecord';
import { useAppDispatch } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import {
  type CoolingDraft,
  getDraftProgress,
  toNewRecord,
} from '../coolingDraft';
import { storeCoolingDraft } from '../coolingThunks';
import CoolingReadingStep from './CoolingReadingStep';
import FailedBatchStep from './FailedBatchStep';
import TimerActions from './TimerActions';
import TimerStep from './TimerStep';

type Props = PaneCallbacks & {
  draft: CoolingDraft;
};

/** Takes a started batch through its readings to its record. */
const OpenBatch = ({ draft, onFinish, onDirtyChange, onBack }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const now = useNow();
  const { saveOnce, isSaving } = useSaveRecord(draft.recordId);
  const [step, setStep] = useState<'timer' | 'reading' | 'action'>('timer');
  const progress = getDraftProgress(draft, now);
  const stepProps = { onDirtyChange, onBack: () => setStep('timer') };

  const closeBatch = async (
    finalDraft: CoolingDraft,
    correctiveAction?: CorrectiveActionInput,
  ) => {
    if (await saveOnce({ ...toNewRecord(finalDraft), correctiveAction })) {
      showSuccessMessage(t('recording.saved', { name: draft.dish }));
      onFinish(null);
    }
  };

  const addReading = async (reading: CoolingReading) => {
    const nextDraft: CoolingDraft = {
      ...draft,
      readings: [...draft.readings, reading],
    };
    await dispatch(storeCoolingDraft(nextDraft));
    const { status } = getDraftProgress(nextDraft, now);
    setStep(status === 'failed' ? 'action' : 'timer');
    if (status === 'passed') {
      await closeBatch(nextDraft);
    }
  };

  const endEarly = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('cooling.endEarly.title'),
      message: t('cooling.endEarly.message'),
      confirmLabel: t('cooling.endEarly.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStep('action');
    }
  };

  const openAnotherBatch = () => {
    const details = {
      ...draft.instance,
      id: generateUuid(),
      adhocReason: t('cooling.timer.anotherBatch'),
      dueAt: now,
    };
    onFinish(buildAdhocInstance(details, draft.timezone));
  };

  switch (step) {
    case 'reading':
      return (
        <CoolingReadingStep
          {...stepProps}
          dish={draft.dish}
          timezone={draft.timezone}
          stage={progress.currentStage}
          previousReadings={draft.readings}
          limits={getCoolingLimits(draft.template)}
          onSave={addReading}
        />
      );
    case 'action':
      return (
        <FailedBatchStep
          {...stepProps}
          draft={draft}
          now={now}
          isSaving={isSaving}
          onSave={correctiveAction => closeBatch(draft, correctiveAction)}
        />
      );
    case 'timer':
      return (
        <TimerStep
          draft={draft}
          now={now}
          actionBar={
            <TimerActions
              status={progress.status}
              isSaving={isSaving}
              onTakeReading={() => setStep('reading')}
              onCorrectiveAction={() => setStep('action')}
              onSave={() => closeBatch(draft)}
            />
          }
          onAnotherBatch={openAnotherBatch}
          onEndEarly={endEarly}
          onBack={onBack}
        />
      );
  }
};

export default OpenBatch;
