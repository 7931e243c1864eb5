import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { formatRecentTime } from '../../i18n/formatters';
import { selectCurrentTimezone } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectQueueEntries } from '../queue/queueSelectors';
import { useNow } from '../useNow';

const STATUS_STYLES = {
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  unreachable: { tone: 'neutral', icon: 'cloud-offline-outline' },
  failing: { tone: 'warning', icon: 'alert-circle-outline' },
  connected: { tone: 'neutral', icon: 'cloud-outline' },
  synced: { tone: 'pass', icon: 'cloud-done-outline' },
} as const;

function selectStatus(state: RootState): keyof typeof STATUS_STYLES {
  const { isOnline, failure } = state.sync;
  if (!isOnline) {
    return 'offline';
  }
  if (failure) {
    return failure.code === 'unreachable' ? 'unreachable' : 'failing';
  }
  const unsentCount =
    selectQueueEntries(state).length + state.queue.unreadableKeys.length;
  return unsentCount > 0 ? 'connected' : 'synced';
}

const SyncStatusNotice = () => {
  const { t } = useTranslation();
  const now = useNow();
  const status = useAppSelector(selectStatus);
  const lastSyncAt = useAppSelector(state => state.preferences.lastSyncAt);
  const timezone = useAppSelector(selectCurrentTimezone);
  const lastSync = lastSyncAt
    ? t('sync.lastSync', { time: formatRecentTime(lastSyncAt, now, timezone) })
    : '';

  return (
    <Notice
      {...STATUS_STYLES[status]}
      title={t(`sync.status.${status}.title`)}
      message={t(`sync.status.${status}.message`, { lastSync })}
    />
  );
};

export default SyncStatusNotice;
