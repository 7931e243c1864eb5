import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import AwaitingSync from '../../sync/components/AwaitingSync';
import { requestSync } from '../../sync/syncTriggers';
import NoSites from './NoSites';
import TodayHeader from './TodayHeader';

/** Today before the first pull, and for a user who has no site. */
const TodayWithoutSite = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const organisation = useAppSelector(
    state => state.cache.metadata?.organisation,
  );
  const refreshControl = useRefreshControl(() => dispatch(requestSync()));

  return (
    <Screen>
      <TodayHeader
        title={organisation?.name ?? t('tabs.Today')}
        subtitle={t('today.setup.welcome')}
      />
      <ScreenScrollView refreshControl={refreshControl}>
        {organisation ? (
          <NoSites />
        ) : (
          <AwaitingSync offlineMessage={t('today.needsConnection')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default TodayWithoutSite;
