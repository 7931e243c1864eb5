import { groupBy, type HistoryItem } from '@trivet/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { buildCheck, findOutcomeRecord } from '../../checks/Check';
import CheckRow from '../../checks/CheckRow';
import type { CheckSelection } from '../../checks/useCheckSelection';
import Button from '../../components/Button';
import ListSectionHeader from '../../components/layout/ListSectionHeader';
import ListSeparator from '../../components/layout/ListSeparator';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useScrollProps } from '../../components/layout/useScrollProps';
import { formatDay } from '../../records/formatTimes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTemplateVersions } from '../../sync/cache/cacheSelectors';
import { requestSync } from '../../sync/syncTriggers';
import { spacing } from '../../theme';
import type { HistoryState } from '../useHistory';
import type { HistoryFilters } from '../useHistoryFilters';
import EmptyHistory from './EmptyHistory';
import HistorySummary from './HistorySummary';
import UnloadedHistory from './UnloadedHistory';

type Props = {
  history: HistoryState;
  filters: HistoryFilters;
  now: string;
  selectedInstanceId: string | undefined;
  onOpenCheck: (selection: CheckSelection) => void;
};

const HistoryList = ({
  history,
  filters,
  now,
  selectedInstanceId,
  onOpenCheck,
}: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sitesById = useAppSelector(state => state.cache.sites);
  const versions = useAppSelector(selectTemplateVersions);
  const scrollProps = useScrollProps();
  const { result } = history;

  const listRef = useRef<SectionList<HistoryItem, { title: string }>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filters.filter]);

  const reloadHistory = () =>
    Promise.all([dispatch(requestSync()), history.refetch()]);
  const refreshControl = useRefreshControl(reloadHistory);

  const sections = [
    ...groupBy(result?.items ?? [], item => item.localDate),
  ].map(([date, data]) => ({
    key: date,
    title: formatDay(date, filters.today),
    data,
  }));

  const renderItem = ({ records, ...instance }: HistoryItem) => {
    const site = sitesById[instance.siteId];
    const check = buildCheck(instance, versions, records);
    // A check whose records are all voided opens the latest of them.
    const record = findOutcomeRecord(check) ?? records.at(-1);
    return site ? (
      <CheckRow
        check={check}
        now={now}
        timezone={site.timezone}
        siteName={filters.site ? undefined : site.name}
        isSelected={instance.id === selectedInstanceId}
        onPress={() => onOpenCheck({ instance, site, recordId: record?.id })}
      />
    ) : null;
  };

  return (
    <SectionList
      {...scrollProps}
      ref={listRef}
      sections={sections}
      keyExtractor={item => item.id}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      onEndReached={history.loadNextPage}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={
        result && (
          <HistorySummary
            result={result}
            filters={filters}
            now={now}
            isServerUnavailable={history.isServerUnavailable}
            onRetry={reloadHistory}
          />
        )
      }
      ListEmptyComponent={
        result ? (
          <EmptyHistory filters={filters} />
        ) : (
          <UnloadedHistory
            history={history}
            filters={filters}
            onRetry={reloadHistory}
          />
        )
      }
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="link"
            label={t('history.showEarlier')}
            isLoading={history.isFetching}
            onPress={history.loadNextPage}
            style={styles.footer}
          />
        ) : null
      }
      renderSectionHeader={({ section }) => (
        <ListSectionHeader title={section.title} />
      )}
      renderItem={({ item }) => renderItem(item)}
    />
  );
};

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});

export default HistoryList;
