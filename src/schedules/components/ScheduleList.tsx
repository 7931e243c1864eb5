import type { Schedule, Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import Chip from '../../components/Chip';
import FloatingButton from '../../components/FloatingButton';
import ListNotices from '../../components/layout/ListNotices';
import ListSectionHeader from '../../components/layout/ListSectionHeader';
import ListSeparator from '../../components/layout/ListSeparator';
import Screen from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useScrollProps } from '../../components/layout/useScrollProps';
import PendingState from '../../components/states/PendingState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import SiteHeader from '../../sites/components/SiteHeader';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { groupEntriesByTime } from '../scheduleEntries';
import type { useSiteSchedules } from '../useSiteSchedules';
import KitchenSetupRow from './KitchenSetupRow';
import NoSchedules from './NoSchedules';
import ScheduleRow from './ScheduleRow';

/** Fills a tablet's screen, counting each section's header and footer. */
const INITIAL_CELL_COUNT = 30;

type Props = {
  site: Site;
  query: ReturnType<typeof useSiteSchedules>;
  selectedId: string | undefined;
  onSiteChange: (siteId: string) => void;
  /** Receives no schedule to create one. */
  onOpen: (schedule?: Schedule) => void;
};

const ScheduleList = ({
  site,
  query,
  selectedId,
  onSiteChange,
  onOpen,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const sites = useAppSelector(selectActiveSites);
  const { entries, error, refetch } = query;
  const sections = groupEntriesByTime(entries ?? [], site);
  const hasSchedules = sections.length > 0;
  const canCopy = sites.length > 1 && entries?.some(entry => !entry.stopReason);
  const scrollProps = useScrollProps({ hasFloatingButton: hasSchedules });
  const refreshControl = useRefreshControl(async () => refetch());

  return (
    <Screen>
      <SiteHeader
        title={t('schedules.title')}
        site={site}
        onSiteChange={onSiteChange}
        trailing={
          canCopy && (
            <Chip
              icon="copy-outline"
              label={t('schedules.copy.shortTitle')}
              accessibilityLabel={t('schedules.copy.open')}
              onPress={() => navigation.navigate('CopySchedules', { site })}
            />
          )
        }
      />
      <SectionList
        {...scrollProps}
        sections={sections}
        keyExtractor={entry => entry.schedule.id}
        initialNumToRender={INITIAL_CELL_COUNT}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        ListHeaderComponent={
          entries && (
            <ListNotices>
              <ConnectionNotice />
            </ListNotices>
          )
        }
        ListEmptyComponent={
          entries ? (
            <NoSchedules site={site} onCreate={onOpen} />
          ) : (
            <PendingState
              error={error}
              offlineMessage={t('schedules.needsConnection')}
              onRetry={refetch}
            />
          )
        }
        ListFooterComponent={
          hasSchedules ? <KitchenSetupRow site={site} /> : undefined
        }
        ItemSeparatorComponent={ListSeparator}
        renderSectionHeader={({ section }) => (
          <ListSectionHeader
            title={section.title}
            isFirst={section === sections[0]}
          />
        )}
        renderItem={({ item: entry }) => (
          <ScheduleRow
            entry={entry}
            isSelected={entry.schedule.id === selectedId}
            onPress={() => onOpen(entry.schedule)}
          />
        )}
      />
      {hasSchedules && (
        <FloatingButton label={t('schedules.create')} onPress={onOpen} />
      )}
    </Screen>
  );
};

export default ScheduleList;
