import type { CheckInstance } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { useNow } from '../sync/useNow';
import { selectIsEarly, selectIsLate } from './deviceFlags';

/** Returns a message when a record saved now would be flagged late or early. */
export function useTimingWarning(instance: CheckInstance): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const isLate = useAppSelector(state => selectIsLate(state, instance, now));
  const isEarly = useAppSelector(state => selectIsEarly(state, instance, now));

  if (isEarly) {
    return t('recording.early.badge', { time: instance.localTime });
  }
  return isLate ? t('recording.late') : undefined;
}
