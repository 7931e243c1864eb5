import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme';
import { selectTemplateVersions } from '../cache/cacheSelectors';
import { listRejectionCauses } from '../correction/rejectionCauses';
import { buildEntryCheck } from '../describeRecord';
import { getEntryRows, type QueueEntry } from '../queue/queueEntry';
import RecordSummary from './RecordSummary';

type Props = { entry: QueueEntry; onCorrect?: () => void };

/** A queued record, with the reasons for its rejection if it has any. */
const EntryCard = ({ entry, onCorrect }: Props) => {
  const { t } = useTranslation();
  const versions = useAppSelector(selectTemplateVersions);
  const causes =
    entry.status === 'rejected' ? listRejectionCauses(entry.fieldErrors) : [];

  return (
    <Card>
      <RecordSummary
        check={buildEntryCheck(entry, versions)}
        record={getEntryRows(entry).record}
        timezone={entry.timezone}
      />
      {entry.status === 'photo_pending' && (
        <AppText variant="detail" color={colors.secondaryText}>
          {t('sync.sheet.photoWaiting')}
        </AppText>
      )}
      {causes.map(cause => (
        <Notice
          key={cause}
          tone="fail"
          icon="alert-circle-outline"
          message={t(`sync.causes.${cause}.problem`)}
        />
      ))}
      {onCorrect && causes.length > 0 && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('sync.sheet.correct')}
          onPress={onCorrect}
        />
      )}
    </Card>
  );
};

export default EntryCard;
