import { getLocalTime, getRecorderName } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectInstanceRecords } from '../../sync/localDataSelectors';

type Props = {
  instanceId: string;
  timezone: string;
};

/** Warns when another device's record for this check arrives while the form is open. */
const AlreadyRecordedNotice = ({ instanceId, timezone }: Props) => {
  const { t } = useTranslation();
  const record = useAppSelector(state =>
    selectInstanceRecords(state, instanceId).find(
      ({ voidedAt, serverTime }) => voidedAt === null && serverTime !== null,
    ),
  );

  return record ? (
    <Notice
      tone="warning"
      icon="people-outline"
      message={t('recording.alreadyRecorded', {
        name: getRecorderName(record),
        time: getLocalTime(record.deviceTime, timezone),
      })}
    />
  ) : null;
};

export default AlreadyRecordedNotice;
