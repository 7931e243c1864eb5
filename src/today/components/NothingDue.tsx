import {
  compareInstants,
  formatDate,
  listNextOccurrences,
  type Schedule,
  type Site,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import Button from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import DayPlanCard from '../../schedules/components/DayPlanCard';
import { buildScheduleEntries } from '../../schedules/scheduleEntries';
import { useAppSelector } from '../../store/hooks';
import { selectSiteClosures } from '../../sync/cache/cacheSelectors';
import { useNow } from '../../sync/useNow';

type Props = { site: Site; schedules: Schedule[] };

/** Today at a site whose `schedules` are next due on a later date. */
const NothingDue = ({ site, schedules }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canSchedule = usePermission('manageSchedules');
  const now = useNow();
  const closures = useAppSelector(selectSiteClosures);
  const templatesById = useAppSelector(state => state.cache.templates);

  const nextChecks = buildScheduleEntries(schedules, templatesById)
    .filter(entry => entry.stopReason === null)
    .flatMap(entry =>
      listNextOccurrences(entry.schedule, { site, closures, now }, 1).map(
        occurrence => ({ ...entry, ...occurrence }),
      ),
    )
    .sort((first, second) => compareInstants(first.dueAt, second.dueAt));
  const [nextOccurrence] = nextChecks;

  return (
    <EmptyState
      icon="cafe-outline"
      title={t('today.nothingDueTitle')}
      message={
        nextOccurrence
          ? t('today.nextCheckMessage', {
              date: formatDate(nextOccurrence.localDate, 'long'),
              time: nextOccurrence.localTime,
            })
          : t('today.nothingDueMessage')
      }
    >
      {canSchedule && (
        <Button
          variant="link"
          label={t('today.openSchedules')}
          onPress={() => navigation.navigate('Schedules')}
        />
      )}
      {nextOccurrence && (
        <DayPlanCard
          site={site}
          localDate={nextOccurrence.localDate}
          entries={nextChecks.filter(
            ({ localDate }) => localDate === nextOccurrence.localDate,
          )}
        />
      )}
    </EmptyState>
  );
};

export default NothingDue;
