import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQueryOptions } from '../../api/liveQueryOptions';
import { useGetOverviewQuery } from '../../api/overviewApi';
import { useRetainedData } from '../../api/useRetainedData';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import PendingState from '../../components/states/PendingState';
import { useAppSelector } from '../../store/hooks';
import StaleDataNotice from '../../sync/components/StaleDataNotice';
import { commonStyles, useLayout } from '../../theme';
import EmptyOverview from '../components/EmptyOverview';
import KitchenList from '../components/KitchenList';
import OverviewHeader from '../components/OverviewHeader';
import { rankKitchens } from '../rankKitchens';

const DEFAULT_DAY_COUNT = 7;

const OverviewScreen = () => {
  const { t } = useTranslation();
  const { isSplitView } = useLayout();
  const sitesById = useAppSelector(state => state.cache.sites);
  const hasSynced = useAppSelector(state => state.cache.metadata !== null);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [searchText, setSearchText] = useState('');
  const query = useGetOverviewQuery({ dayCount }, useLiveQueryOptions());
  const overviews = useRetainedData(query.currentData, { dayCount })?.items;
  const kitchens = useMemo(
    () => overviews && rankKitchens(overviews, sitesById),
    [overviews, sitesById],
  );
  const hasNoKitchens = kitchens?.length === 0 && hasSynced;

  return (
    <Screen>
      <OverviewHeader
        kitchens={kitchens}
        dayCount={dayCount}
        onChangeDayCount={setDayCount}
      />
      {kitchens?.length ? (
        <KitchenList
          kitchens={kitchens}
          dayCount={dayCount}
          searchText={searchText}
          notice={
            <StaleDataNotice
              error={query.error}
              errorMessage={t('overview.refreshFailed')}
              offlineMessage={t('overview.outdated')}
              onRetry={query.refetch}
            />
          }
          onChangeSearchText={setSearchText}
          onRefresh={query.refetch}
        />
      ) : (
        <ScreenScrollView
          contentContainerStyle={isSplitView && commonStyles.fullWidth}
        >
          {hasNoKitchens ? (
            <EmptyOverview />
          ) : (
            <PendingState
              error={query.error}
              offlineMessage={t('overview.needsConnection')}
              onRetry={query.refetch}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default OverviewScreen;
