import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { isReadingStored } from '../../sync/queue/queueEntry';
import { selectQueueEntries } from '../../sync/queue/queueSelectors';

type Props = { siteId: string };

/** The server makes the report, so a record that is still on the device would be printed as missed. */
const UnsyncedRecordsNotice = ({ siteId }: Props) => {
  const { t } = useTranslation();
  const count = useAppSelector(selectQueueEntries).filter(
    entry => !isReadingStored(entry) && entry.upload.instance.siteId === siteId,
  ).length;

  return count > 0 ? (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      message={t('reports.form.unsynced', { count })}
    />
  ) : null;
};

export default UnsyncedRecordsNotice;
