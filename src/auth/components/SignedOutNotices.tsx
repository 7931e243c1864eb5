import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';

const SignedOutNotices = () => {
  const { t } = useTranslation();
  const endReason = useAppSelector(state => state.session.endReason);
  const queuedCount = useAppSelector(
    state => state.queue.orderedEntries.length,
  );

  return (
    <>
      {endReason && (
        <Notice
          tone="warning"
          icon="log-out-outline"
          message={t(`auth.sessionEnded.${endReason}`)}
        />
      )}
      {queuedCount > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('auth.waitingRecords', { count: queuedCount })}
        />
      )}
    </>
  );
};

export default SignedOutNotices;
