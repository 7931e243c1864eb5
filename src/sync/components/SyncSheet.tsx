import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import { useServices } from '../../context/ServicesContext';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors, commonStyles } from '../../theme';
import { selectConflicts } from '../conflictSelectors';
import type { QueueEntry } from '../queue/queueEntry';
import {
  selectAttentionCount,
  selectQueueEntries,
} from '../queue/queueSelectors';
import { retryEntries } from '../queue/queueThunks';
import { selectIsOffline } from '../syncSlice';
import ConflictCard from './ConflictCard';
import EntryCard from './EntryCard';
import SyncStatusNotice from './SyncStatusNotice';
import UnreadableEntriesCard from './UnreadableEntriesCard';

/** A week offline queues hundreds of entries, and a waiting one needs no action. */
const MAX_LISTED_ENTRIES = 30;

type Props = { onClose: () => void };

const SyncSheet = ({ onClose }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { crashReporter } = useServices();
  const [isRetrying, setIsRetrying] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const attentionCount = useAppSelector(selectAttentionCount);
  const conflicts = useAppSelector(selectConflicts);
  const entries = useAppSelector(selectQueueEntries);
  const rejectedEntries = entries.filter(({ status }) => status === 'rejected');
  const waitingEntries = entries.filter(({ status }) => status !== 'rejected');

  const retrySync = async () => {
    setIsRetrying(true);
    await dispatch(retryEntries()).catch(error =>
      crashReporter.recordError(error),
    );
    setIsRetrying(false);
  };

  const openCorrection = (entry: QueueEntry) => {
    onClose();
    navigation.navigate('CorrectRecord', { entry });
  };

  const renderEntries = (sectionEntries: QueueEntry[]) => (
    <>
      {sectionEntries.slice(0, MAX_LISTED_ENTRIES).map(entry => (
        <EntryCard
          key={entry.upload.id}
          entry={entry}
          onCorrect={() => openCorrection(entry)}
        />
      ))}
      {sectionEntries.length > MAX_LISTED_ENTRIES && (
        <AppText color={colors.secondaryText} style={commonStyles.centeredText}>
          {t('sync.sheet.more', {
            count: sectionEntries.length - MAX_LISTED_ENTRIES,
          })}
        </AppText>
      )}
    </>
  );

  return (
    <Sheet title={t('sync.sheet.title')} onClose={onClose}>
      <SheetScrollView>
        <SyncStatusNotice />
        {attentionCount > 0 && (
          <SectionTitle
            title={t('checks.badges.needsAttention')}
            count={attentionCount}
            tone="fail"
          />
        )}
        <UnreadableEntriesCard />
        {renderEntries(rejectedEntries)}
        {waitingEntries.length > 0 && (
          <SectionTitle
            title={t('sync.sheet.waiting')}
            count={waitingEntries.length}
          />
        )}
        {renderEntries(waitingEntries)}
        {conflicts.length > 0 && (
          <SectionTitle
            title={t('checks.badges.conflict')}
            count={conflicts.length}
            tone="warning"
          />
        )}
        {conflicts.map(conflict => (
          <ConflictCard key={conflict.check.instance.id} conflict={conflict} />
        ))}
      </SheetScrollView>
      {entries.length > 0 || isOffline ? (
        <Button
          icon="sync-outline"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={retrySync}
        />
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
};

export default SyncSheet;
