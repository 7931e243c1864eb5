import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLING_OPTIONS } from '../../api/liveQueryOptions';
import { useGetOverviewQuery } from '../../api/overviewApi';
import { matchesSearch } from '../../components/form/matchesSearch';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import NoSearchResults from '../../components/states/NoSearchResults';
import { siteOpened } from '../../settings/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../sync/syncSlice';
import { useNow } from '../../sync/useNow';
import { selectActiveSites, selectCurrentSite } from '../siteSelectors';
import SiteRow from './SiteRow';

type Props = {
  /** Called on Back and after a choice. Omitted where a site must be chosen. */
  onClose?: () => void;
};

const SitePicker = ({ onClose }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const sites = useAppSelector(selectActiveSites);
  const currentSite = useAppSelector(selectCurrentSite);
  const isOffline = useAppSelector(selectIsOffline);
  const [searchText, setSearchText] = useState('');
  const overview = useGetOverviewQuery({}, POLLING_OPTIONS);
  const siteOverviews =
    isOffline || overview.isError ? undefined : overview.data?.items;

  const openSite = (siteId: string) => {
    dispatch(siteOpened(siteId));
    onClose?.();
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('sites.picker.title')}
        subtitle={t('sites.picker.siteCount', { count: sites.length })}
        onBack={onClose}
      >
        <SearchField
          label={t('sites.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <ScreenList
        data={sites.filter(site =>
          matchesSearch(searchText, site.name, site.externalId),
        )}
        ListEmptyComponent={<NoSearchResults searchText={searchText} />}
        renderItem={({ item: site }) => (
          <SiteRow
            site={site}
            now={now}
            serverTotals={
              siteOverviews?.find(({ siteId }) => siteId === site.id)?.totals
            }
            isLoading={overview.isFetching && !isOffline}
            isSelected={site.id === currentSite?.id}
            onPress={() => openSite(site.id)}
          />
        )}
      />
    </Screen>
  );
};

export default SitePicker;
