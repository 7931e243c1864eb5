import type { CorrectiveActionInput, Readings } from '@trivet/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Check } from '../checks/Check';
import { EMPTY_DETAILS, type RecordDetails } from './details/recordDetails';
import type { FormStep } from './drafts/formDraftsSlice';
import { useFormDraft, useInitialDraft } from './drafts/useFormDraft';
import { useReadingExpiry } from './drafts/useReadingExpiry';
import { hasReading, type ReadingValues } from './readingValues';
import { useCorrectiveActionForm } from './useCorrectiveActionForm';
import { useSaveRecord } from './useSaveRecord';

/** The state of a temperature or pass/fail form, kept as a draft until its record is stored. */
export function useRecordForm(
  { instance, template }: Check,
  items: string[],
  timezone: string,
) {
  const initialDraft = useInitialDraft(instance);
  const { recordId, saveOnce, isSaving } = useSaveRecord(
    initialDraft?.recordId,
  );
  const [step, setStep] = useState<FormStep>(initialDraft?.step ?? 'reading');
  const readingForm = useForm<ReadingValues>({
    defaultValues: initialDraft?.readingValues ?? {
      valueText: '',
      answers: items.map(() => null),
      details: EMPTY_DETAILS,
    },
  });
  const actionForm = useCorrectiveActionForm(
    template?.correctiveOptions ?? [],
    template?.type === 'temperature' ? template : null,
    instance.siteId,
    initialDraft?.actionValues,
  );

  const readingValues = readingForm.watch();
  const actionValues = actionForm.form.watch();
  const { details } = readingValues;
  const isDirty =
    hasReading(readingValues) ||
    [...Object.values(details), actionValues.otherAction].some(Boolean);
  const draft = useFormDraft(
    { recordId, instance, items, step, readingValues, actionValues },
    isDirty,
  );

  const hasExpired = useReadingExpiry(instance.id, actionForm.limits, () =>
    readingForm.setValue('valueText', ''),
  );

  const changeDetails = (changes: Partial<RecordDetails>) =>
    readingForm.setValue('details', {
      ...readingForm.getValues('details'),
      ...changes,
    });

  /** Resolves true when this call stored the record. */
  const storeRecord = async (
    readings: Partial<Readings>,
    correctiveAction: CorrectiveActionInput | null,
  ) => {
    const isStored = await saveOnce({
      ...readings,
      ...details,
      correctiveAction,
      instance,
      template,
      timezone,
    });
    if (isStored) {
      draft.removeDraft();
    }
    return isStored;
  };

  return {
    initialDraft,
    hasExpired,
    step,
    setStep,
    control: readingForm.control,
    readingValues,
    actionForm,
    isDirty,
    isSaving,
    storeRecord,
    detailProps: {
      details,
      onChange: changeDetails,
      onBeforeCamera: draft.storeDraft,
      onCameraCancelled: draft.updateDraft,
    },
  };
}
