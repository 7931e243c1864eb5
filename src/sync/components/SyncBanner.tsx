import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectEntriesByStatus,
  selectQueueEntries,
} from '../queue/queueSelectors';
import { selectIsOffline } from '../syncSlice';
import { requestSync } from '../syncTriggers';

/** Shows nothing while the device is online and everything is synced. */
const SyncBanner = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const unsyncedCount = useAppSelector(
    state => selectQueueEntries(state).length,
  );
  const rejectedCount = useAppSelector(
    state => selectEntriesByStatus(state, 'rejected').length,
  );
  const retrySync = () => dispatch(requestSync());

  if (rejectedCount > 0) {
    return (
      <Notice
        tone="fail"
        icon="alert-circle-outline"
        title={t('sync.rejected', { count: rejectedCount })}
        message={t('sync.savedOnDevice')}
        onPress={retrySync}
      />
    );
  }
  if (unsyncedCount > 0) {
    return (
      <Notice
        tone="neutral"
        icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        title={t(isOffline ? 'sync.offlineUnsynced' : 'sync.unsynced', {
          count: unsyncedCount,
        })}
        message={t('sync.savedOnDevice')}
        onPress={retrySync}
      />
    );
  }
  return isOffline ? (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('sync.offline')}
      message={t('sync.keepRecording')}
      onPress={retrySync}
    />
  ) : null;
};

export default SyncBanner;
