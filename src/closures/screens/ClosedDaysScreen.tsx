import { getPeriodKey, groupClosures } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListClosureGroupsQuery } from '../../api/siteClosuresApi';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import FloatingButton from '../../components/FloatingButton';
import ChoiceChips from '../../components/form/ChoiceChips';
import ListNotices from '../../components/layout/ListNotices';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import EmptyState from '../../components/states/EmptyState';
import PendingState from '../../components/states/PendingState';
import SiteFilterChip from '../../sites/components/SiteFilterChip';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSiteClosures } from '../../sync/cache/cacheSelectors';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { selectIsOffline } from '../../sync/syncSlice';
import { useToday } from '../../sync/useToday';
import NoSites from '../../today/components/NoSites';
import type { MainScreenProps } from '../../types/navigation';
import ClosureRow from '../components/ClosureRow';

const ClosedDaysScreen = ({ navigation }: MainScreenProps<'ClosedDays'>) => {
  const { t } = useTranslation();
  const today = useToday();
  const hasSites = useAppSelector(selectActiveSites).length > 0;
  const isOffline = useAppSelector(selectIsOffline);
  const cachedClosures = useAppSelector(selectSiteClosures);
  const [siteId, setSiteId] = useState<string | null>(null);
  const [isPast, setIsPast] = useState(false);
  const query = useListClosureGroupsQuery();
  const refreshControl = useRefreshControl(query.refetch);

  const allGroups = isOffline
    ? groupClosures(cachedClosures)
    : query.data?.items;
  const groups = (allGroups ?? [])
    .filter(group => siteId === null || group.siteIds.includes(siteId))
    .filter(group => (isPast ? group.endDate < today : group.endDate >= today));

  const renderEmptyList = () => {
    if (!hasSites) {
      return <NoSites />;
    }
    return allGroups ? (
      <EmptyState
        icon="moon-outline"
        title={t('closures.emptyTitle')}
        message={t('closures.emptyMessage')}
      />
    ) : (
      <PendingState error={query.error} onRetry={query.refetch} />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('more.ClosedDays.title')}
        onBack={navigation.goBack}
        trailing={
          hasSites && (
            <Chip
              icon="download-outline"
              label={t('imports.open')}
              accessibilityLabel={t('imports.closures.title')}
              onPress={() => navigation.navigate('CalendarImport')}
            />
          )
        }
      >
        <ChipScroller>
          <ChoiceChips
            options={[
              { value: false, label: t('closures.upcoming') },
              { value: true, label: t('closures.past') },
            ]}
            value={isPast}
            onChange={setIsPast}
          />
          <SiteFilterChip siteId={siteId} onChange={setSiteId} />
        </ChipScroller>
      </ScreenHeader>
      <ScreenList
        data={isPast ? groups.reverse() : groups}
        keyExtractor={getPeriodKey}
        hasFloatingButton
        refreshControl={refreshControl}
        ListHeaderComponent={
          <ListNotices>
            <ConnectionNotice message={t('closures.cachedOnly')} />
          </ListNotices>
        }
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: group }) => (
          <ClosureRow
            group={group}
            today={today}
            onPress={() =>
              navigation.navigate('ClosureEditor', { group, siteId })
            }
          />
        )}
      />
      {hasSites && (
        <FloatingButton
          label={t('closures.add')}
          onPress={() => navigation.navigate('ClosureEditor', { siteId })}
        />
      )}
    </Screen>
  );
};

export default ClosedDaysScreen;
