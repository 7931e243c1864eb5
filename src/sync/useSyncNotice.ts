import { getLocalDate } from '@trivet/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type Notice from '../components/Notice';
import { useAppSelector } from '../store/hooks';
import { selectConflicts } from './conflictSelectors';
import {
  selectAttentionCount,
  selectQueueEntries,
} from './queue/queueSelectors';
import { selectIsOffline } from './syncSlice';
import { useIsUploadDelayed } from './useIsUploadDelayed';
import { useNow } from './useNow';

/** Returns the highest-priority sync notice, or null when there is none. */
export function useSyncNotice(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const attentionCount = useAppSelector(selectAttentionCount);
  const unsyncedCount = useAppSelector(
    state => selectQueueEntries(state).length,
  );
  const isUploadDelayed = useIsUploadDelayed(unsyncedCount > 0);
  // Staff cannot acknowledge a conflict, so it leaves the banner at the end of its day.
  const conflictCount = useAppSelector(selectConflicts).filter(
    ({ raisedAt, timezone }) =>
      getLocalDate(raisedAt, timezone) === getLocalDate(now, timezone),
  ).length;

  const unsyncedText = t(isOffline ? 'sync.offlineUnsynced' : 'sync.unsynced', {
    count: unsyncedCount,
  });

  if (attentionCount > 0) {
    return {
      tone: 'fail',
      icon: 'alert-circle-outline',
      title: t('sync.rejected', { count: attentionCount }),
      message: isOffline && unsyncedCount > 0 ? unsyncedText : t('sync.seeWhy'),
    };
  }
  if (isUploadDelayed) {
    return {
      tone: 'neutral',
      icon: isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline',
      title: unsyncedText,
      message: t('sync.savedOnDevice'),
    };
  }
  if (isOffline) {
    return {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      title: t('sync.offline'),
      message: t('sync.keepRecording'),
    };
  }
  if (conflictCount > 0) {
    return {
      tone: 'warning',
      icon: 'copy-outline',
      title: t('sync.conflicts', { count: conflictCount }),
      message: t('sync.bothKept'),
    };
  }
  return null;
}
