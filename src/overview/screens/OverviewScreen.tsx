import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQueryOptions } from '../../api/liveQueryOptions';
import { useGetOverviewQuery } from '../../api/overviewApi';
import { useRetainedData } from '../../api/useRetainedData';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Notice from '../../components/Notice';
import ErrorState from '../../components/states/ErrorState';
import SkeletonList from '../../components/states/SkeletonList';
import { useAppSelector } from '../../store/hooks';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { selectIsOffline } from '../../sync/syncSlice';
import EmptyOverview from '../components/EmptyOverview';
import KitchenList from '../components/KitchenList';
import OverviewHeader from '../components/OverviewHeader';
import { rankKitchens } from '../rankKitchens';

const DEFAULT_DAY_COUNT = 7;

const OverviewScreen = () => {
  const { t } = useTranslation();
  const sitesById = useAppSelector(state => state.cache.sites);
  const hasSynced = useAppSelector(state => state.cache.metadata !== null);
  const isOffline = useAppSelector(selectIsOffline);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [searchText, setSearchText] = useState('');
  const query = useGetOverviewQuery({ dayCount }, useLiveQueryOptions());
  const overviews = useRetainedData(query.currentData, { dayCount })?.items;
  const kitchens = useMemo(
    () => overviews && rankKitchens(overviews, sitesById),
    [overviews, sitesById],
  );

  const notice =
    query.isError && !isOffline ? (
      <Notice
        tone="fail"
        icon="alert-circle-outline"
        message={t('overview.refreshFailed')}
        onPress={query.refetch}
      />
    ) : (
      <ConnectionNotice message={t('overview.outdated')} />
    );

  const renderPlaceholder = () => {
    if (query.isError) {
      return (
        <ErrorState
          error={query.error}
          offlineMessage={t('overview.needsConnection')}
          onRetry={query.refetch}
        />
      );
    }
    return kitchens && hasSynced ? <EmptyOverview /> : <SkeletonList />;
  };

  return (
    <Screen>
      <OverviewHeader
        overviews={kitchens}
        dayCount={dayCount}
        onChangeDayCount={setDayCount}
      />
      {kitchens?.length ? (
        <KitchenList
          kitchens={kitchens}
          dayCount={dayCount}
          searchText={searchText}
          notice={notice}
          onChangeSearchText={setSearchText}
          onRefresh={query.refetch}
        />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </Screen>
  );
};

export default OverviewScreen;
