import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { type NewRecord, saveRecord } from './saveRecord';

/** Saves at most one record for the life of a form, however often `saveOnce` is called. */
export function useSaveRecord(existingRecordId?: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, crashReporter } = useServices();
  const [recordId] = useState(() => existingRecordId ?? generateUuid());
  const [isSaving, setIsSaving] = useState(false);
  // A ref as well as state, because a second tap can arrive before the next render.
  const hasStarted = useRef(false);

  /** Resolves true when this call stored the record. After a failure it can be called again. */
  const saveOnce = async (record: Omit<NewRecord, 'id'>): Promise<boolean> => {
    if (hasStarted.current) {
      return false;
    }
    hasStarted.current = true;
    setIsSaving(true);
    try {
      await dispatch(saveRecord({ ...record, id: recordId }));
    } catch (error) {
      hasStarted.current = false;
      setIsSaving(false);
      crashReporter.recordError(error);
      showErrorMessage(t('recording.saveFailed'));
      return false;
    }
    haptics.playSuccess();
    return true;
  };

  return { recordId, saveOnce, isSaving };
}
