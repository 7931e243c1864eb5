import { useTranslation } from 'react-i18next';
import { formatRecentTime } from '../../i18n/formatters';
import { useNow } from '../../sync/useNow';
import type { useRecordForm } from '../useRecordForm';

/** Explains a cleared or restored reading, until the user types another temperature. */
export function useDraftMessage(
  { initialDraft, hasExpired, readingValues }: ReturnType<typeof useRecordForm>,
  timezone: string,
): string | undefined {
  const { t } = useTranslation();
  const now = useNow();

  if (hasExpired) {
    return readingValues.valueText === '' ? t('recording.expired') : undefined;
  }
  return initialDraft?.readingValues.valueText === readingValues.valueText
    ? t('recording.restored', {
        time: formatRecentTime(initialDraft.startedAt, now, timezone),
      })
    : undefined;
}
