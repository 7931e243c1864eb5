import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import { describeFailure } from '../../i18n/errorMessages';
import { formatRecentTime } from '../../i18n/formatters';
import { selectCurrentTimezone } from '../../sites/siteSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueueEntries } from '../../sync/queue/queueSelectors';
import { requestSync } from '../../sync/syncTriggers';
import { useNow } from '../../sync/useNow';

const SyncCard = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { isSyncing, failure } = useAppSelector(state => state.sync);
  const lastSyncAt = useAppSelector(state => state.preferences.lastSyncAt);
  const unsyncedCount = useAppSelector(
    state => selectQueueEntries(state).length,
  );
  const timezone = useAppSelector(selectCurrentTimezone);

  return (
    <Card title={t('settings.sync')}>
      <DetailRow
        label={t('settings.lastSync')}
        value={
          lastSyncAt
            ? formatRecentTime(lastSyncAt, now, timezone)
            : t('settings.neverSynced')
        }
      />
      <DetailRow
        label={t('settings.waitingToSync')}
        value={t('settings.waitingCount', { count: unsyncedCount })}
      />
      {failure && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={describeFailure(failure)}
        />
      )}
      <Button
        variant="secondary"
        icon="sync-outline"
        label={t('settings.syncNow')}
        isLoading={isSyncing}
        onPress={() => dispatch(requestSync())}
      />
    </Card>
  );
};

export default SyncCard;
