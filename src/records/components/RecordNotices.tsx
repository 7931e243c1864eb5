import type { CheckRecord, RecordFlag, TemplateVersion } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import Notice from '../../components/Notice';
import { describeLimits } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectQueueEntry } from '../../sync/queue/queueSelectors';

const FLAG_ICONS: Record<RecordFlag, IconName> = {
  late: 'time-outline',
  early: 'time-outline',
  conflict: 'copy-outline',
  clock_mismatch: 'alarm-outline',
  backdated: 'play-back-outline',
  limits_changed: 'options-outline',
};

type Props = {
  record: CheckRecord;
  breachedVersion: TemplateVersion | undefined;
};

/** The notices for a record's flags and state. */
const RecordNotices = ({ record, breachedVersion }: Props) => {
  const { t } = useTranslation();
  const queueStatus = useAppSelector(
    state => selectQueueEntry(state, record.id)?.status,
  );
  // The notice of the breach replaces the flag's own.
  const flags = record.flags.filter(
    flag => flag !== 'limits_changed' || !breachedVersion,
  );

  return (
    <>
      {record.voidReason !== null && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          title={t('records.voidedTitle')}
          message={record.voidReason}
        />
      )}
      {breachedVersion && (
        <Notice
          tone="fail"
          icon="warning-outline"
          title={t('records.newerLimits.title')}
          message={t('records.newerLimits.message', {
            version: breachedVersion.version,
            limits: describeLimits(breachedVersion),
          })}
        />
      )}
      {flags.map(flag => (
        <Notice
          key={flag}
          tone="warning"
          icon={FLAG_ICONS[flag]}
          title={t(`records.flags.${flag}.title`)}
          message={t(`records.flags.${flag}.message`)}
        />
      ))}
      {queueStatus && (
        <Notice
          tone={queueStatus === 'rejected' ? 'fail' : 'neutral'}
          icon="cloud-upload-outline"
          title={t('records.unsyncedTitle')}
          message={t(`records.queueStatuses.${queueStatus}`)}
        />
      )}
    </>
  );
};

export default RecordNotices;
