import type { Site } from '@trivet/domain';
import { t } from 'i18next';
import { usePermission } from '../../auth/useCurrentUser';
import { matchesSearch } from '../../components/form/matchesSearch';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import MenuRow from '../../components/MenuRow';
import EmptyState from '../../components/states/EmptyState';
import NoSearchResults from '../../components/states/NoSearchResults';
import { joinDetails } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import AwaitingSync from '../../sync/components/AwaitingSync';
import { requestSync } from '../../sync/syncTriggers';
import { describeMealServices, describeSiteReference } from '../siteOptions';

type Props = {
  sites: Site[];
  searchText: string;
  hasFloatingButton?: boolean;
  onPress: (site: Site) => void;
};

function describeSite(site: Site): string {
  return joinDetails(
    describeSiteReference(site),
    site.active ? describeMealServices(site) : t('sites.list.deactivated'),
  );
}

const NoSites = () => {
  const hasSynced = useAppSelector(state => state.cache.metadata !== null);
  const canManageSites = usePermission('manageSites');

  return hasSynced ? (
    <EmptyState
      icon="school-outline"
      title={t('sites.list.emptyTitle')}
      message={t(
        canManageSites
          ? 'sites.list.emptyMessage'
          : 'sites.list.unassignedMessage',
      )}
    />
  ) : (
    <AwaitingSync offlineMessage={t('sites.list.needsConnection')} />
  );
};

/** Lists sites with their settings. `SitePicker` lists them with today's counts. */
const SiteList = ({ sites, searchText, hasFloatingButton, onPress }: Props) => {
  const dispatch = useAppDispatch();
  const refreshControl = useRefreshControl(() => dispatch(requestSync()));
  const matches = sites.filter(site =>
    matchesSearch(searchText, site.name, site.externalId),
  );

  return (
    <ScreenList
      data={[
        ...matches.filter(site => site.active),
        ...matches.filter(site => !site.active),
      ]}
      hasFloatingButton={hasFloatingButton}
      refreshControl={refreshControl}
      ListEmptyComponent={
        sites.length > 0 ? (
          <NoSearchResults searchText={searchText} />
        ) : (
          <NoSites />
        )
      }
      renderItem={({ item: site }) => (
        <MenuRow
          icon={site.active ? 'school-outline' : 'power-outline'}
          title={site.name}
          subtitle={describeSite(site)}
          onPress={() => onPress(site)}
        />
      )}
    />
  );
};

export default SiteList;
