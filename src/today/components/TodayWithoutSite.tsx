import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import AwaitingSync from '../../sync/components/AwaitingSync';
import { requestSync } from '../../sync/syncTriggers';
import TodayHeader from './TodayHeader';

/** Today before the first pull, and for a user who has no site. */
const TodayWithoutSite = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const canManageSites = usePermission('manageSites');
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
          <EmptyState
            icon="school-outline"
            title={t('today.setup.site.title')}
            message={t(
              canManageSites
                ? 'today.setup.site.message'
                : 'today.setup.unassignedMessage',
            )}
            action={
              canManageSites
                ? {
                    label: t('today.setup.site.action'),
                    icon: 'add',
                    onPress: () => navigation.navigate('SiteEditor'),
                  }
                : undefined
            }
          />
        ) : (
          <AwaitingSync offlineMessage={t('today.needsConnection')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default TodayWithoutSite;
