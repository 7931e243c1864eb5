import {
  type AlertDetail,
  type AlertFilter,
  groupBy,
  type OpenAlertCount,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import ListSeparator from '../../components/layout/ListSeparator';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useScrollProps } from '../../components/layout/useScrollProps';
import SectionTitle from '../../components/SectionTitle';
import SkeletonList from '../../components/states/SkeletonList';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import StaleDataNotice from '../../sync/components/StaleDataNotice';
import { useNow } from '../../sync/useNow';
import { spacing } from '../../theme';
import {
  type AlertSection,
  groupClosedAlerts,
  groupOpenAlerts,
} from '../groupAlerts';
import { useAlertList } from '../useAlertList';
import { sumAlertCounts } from '../useOpenAlertCounts';
import AlertCard from './AlertCard';
import EmptyAlerts from './EmptyAlerts';
import SiteAlertActions from './SiteAlertActions';

type Props = {
  filter: AlertFilter;
  counts: OpenAlertCount[];
  canAcknowledge: boolean;
  onShowSite: (siteId: string) => void;
};

const AlertList = ({ filter, counts, canAcknowledge, onShowSite }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const sites = useAppSelector(selectSites);
  const sitesById = useAppSelector(state => state.cache.sites);
  const list = useAlertList(filter);
  const scrollProps = useScrollProps();
  const refreshControl = useRefreshControl(list.refreshList);
  const countsBySiteId = groupBy(counts, ({ siteId }) => siteId);
  const isEverySite = filter.siteId === undefined;

  const renderHeader = ({ site, data }: AlertSection) =>
    site ? (
      <View style={styles.sectionHeader}>
        <SectionTitle
          title={site.name}
          count={sumAlertCounts(countsBySiteId.get(site.id)) || data.length}
          tone={data[0]?.kind === 'fail' ? 'fail' : 'warning'}
        />
      </View>
    ) : (
      <ListSeparator />
    );

  const renderFooter = ({ site, data }: AlertSection) =>
    site && isEverySite ? (
      <SiteAlertActions
        site={site}
        counts={countsBySiteId.get(site.id) ?? []}
        listedCount={data.length}
        canAcknowledge={canAcknowledge}
        onShowAll={() => onShowSite(site.id)}
      />
    ) : null;

  const renderAlert = (alert: AlertDetail) => {
    const site = sitesById[alert.siteId];
    return site ? (
      <AlertCard
        alert={alert}
        site={site}
        now={now}
        showsSiteName={isEverySite && filter.status === 'closed'}
        canAcknowledge={canAcknowledge}
      />
    ) : null;
  };

  return (
    <SectionList
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        !list.isFromDevice && styles.withoutNotice,
      ]}
      sections={
        filter.status === 'open'
          ? groupOpenAlerts(list.alerts, sites)
          : groupClosedAlerts(list.alerts)
      }
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      onEndReached={list.loadNextPage}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={
        <StaleDataNotice
          error={list.error}
          errorMessage={t('alerts.loadFailed')}
          offlineMessage={t('alerts.offline')}
          onRetry={list.refreshList}
        />
      }
      ListEmptyComponent={
        list.isLoading ? null : (
          <EmptyAlerts
            listName={list.isFromDevice ? 'device' : filter.status}
          />
        )
      }
      ListFooterComponent={list.isLoading ? <SkeletonList /> : null}
      ListFooterComponentStyle={styles.sectionHeader}
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderSectionFooter={({ section }) => renderFooter(section)}
      renderItem={({ item }) => renderAlert(item)}
    />
  );
};

const styles = StyleSheet.create({
  withoutNotice: { paddingTop: spacing.xs },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default AlertList;
