import type { CheckInstance } from '@trivet/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import type { FormContent, FormDraft } from './formDraftsSlice';
import { removeFormDraft, storeFormDraft } from './formDraftThunks';

/** Returns the draft that existed at mount. One for another template version would put answers on the wrong items. */
export function useInitialDraft(instance: CheckInstance) {
  const draft = useAppSelector(state => state.formDrafts[instance.id]);
  const [initialDraft] = useState<FormDraft | undefined>(
    draft?.instance.templateVersion === instance.templateVersion
      ? draft
      : undefined,
  );
  return initialDraft;
}

/** Stores `content` after every change for as long as `isDirty`. */
export function useFormDraft(content: FormContent, isDirty: boolean) {
  const instanceId = content.instance.id;
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.formDrafts[instanceId]);
  const serialisedContent = JSON.stringify(content);
  const isValueUnchanged =
    draft?.readingValues.valueText === content.readingValues.valueText;

  const storeDraft = () =>
    dispatch(
      storeFormDraft({
        // A copy, because Redux freezes its state and react-hook-form mutates its values.
        ...JSON.parse(serialisedContent),
        startedAt: isValueUnchanged ? draft.startedAt : dispatch(getAppTime()),
      }),
    );
  const removeDraft = () => dispatch(removeFormDraft(instanceId));
  const updateDraft = () => (isDirty ? storeDraft() : removeDraft());

  const handleChange = useEffectEvent(updateDraft);
  useEffect(() => {
    handleChange();
  }, [serialisedContent]);

  return { storeDraft, updateDraft, removeDraft };
}
