import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useClosureMessage } from '../../closures/useClosureMessage';
import EmptyState from '../../components/states/EmptyState';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsSiteCached,
  selectSchedules,
} from '../../sync/cache/cacheSelectors';
import AwaitingSync from '../../sync/components/AwaitingSync';
import NothingDue from './NothingDue';
import SetupGuide from './SetupGuide';

type Props = { site: Site };

/** Explains why a site has no checks today. */
const EmptyDay = ({ site }: Props) => {
  const { t } = useTranslation();
  const isCached = useAppSelector(state => selectIsSiteCached(state, site.id));
  const closureMessage = useClosureMessage(site);
  const schedules = useAppSelector(selectSchedules).filter(
    ({ siteId }) => siteId === site.id,
  );

  if (!isCached) {
    return <AwaitingSync offlineMessage={t('today.needsConnection')} />;
  }
  if (closureMessage) {
    return (
      <EmptyState
        icon="moon-outline"
        tone="info"
        title={t('closures.closedToday')}
        message={`${closureMessage} ${t('closures.nothingMissed')}`}
      />
    );
  }
  return schedules.length === 0 ? (
    <SetupGuide site={site} />
  ) : (
    <NothingDue site={site} schedules={schedules} />
  );
};

export default EmptyDay;
