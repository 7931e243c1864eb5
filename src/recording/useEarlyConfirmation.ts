import type { CheckInstance } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';
import { useAppDispatch } from '../store/hooks';
import { getAppTime } from '../sync/correctedTime';
import { selectIsEarly } from './deviceFlags';

/** Returns a function that resolves false when `instance` is early and the user declines to record it. */
export function useEarlyConfirmation(instance: CheckInstance) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return async (): Promise<boolean> => {
    const now = dispatch(getAppTime());
    const isEarly = dispatch((_dispatch, getState) =>
      selectIsEarly(getState(), instance, now),
    );
    return (
      !isEarly ||
      requestConfirmation({
        title: t('recording.early.title'),
        message: t('recording.early.message', { time: instance.localTime }),
        confirmLabel: t('recording.early.confirm'),
      })
    );
  };
}
