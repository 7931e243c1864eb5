import { getLocalDate, getTrailingRange } from '@trivet/domain';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesSearch } from '../../components/form/matchesSearch';
import SearchField from '../../components/form/SearchField';
import ListSeparator from '../../components/layout/ListSeparator';
import ScreenList from '../../components/layout/ScreenList';
import Stack from '../../components/layout/Stack';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useScrollProps } from '../../components/layout/useScrollProps';
import NoSearchResults from '../../components/states/NoSearchResults';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useNow } from '../../sync/useNow';
import { commonStyles, spacing, useLayout } from '../../theme';
import type { Kitchen } from '../rankKitchens';
import KitchenCard from './KitchenCard';
import KitchenTableHeader from './KitchenTableHeader';
import KitchenTableRow from './KitchenTableRow';
import SummaryTiles from './SummaryTiles';

type Props = {
  kitchens: Kitchen[];
  dayCount: number;
  searchText: string;
  notice: ReactNode;
  onChangeSearchText: (searchText: string) => void;
  onRefresh: () => Promise<unknown>;
};

/** The rows show whole minutes, so they need to render only once a minute. */
function useCurrentMinute(): string {
  return new Date(new Date(useNow()).setUTCSeconds(0, 0)).toISOString();
}

const KitchenList = ({
  kitchens,
  dayCount,
  searchText,
  notice,
  onChangeSearchText,
  onRefresh,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const now = useCurrentMinute();
  const { isSplitView, hasLargeText } = useLayout();
  const { contentContainerStyle } = useScrollProps();
  const refreshControl = useRefreshControl(onRefresh);
  const isTable = isSplitView && !hasLargeText;
  const matches = kitchens.filter(({ site }) =>
    matchesSearch(searchText, site.name, site.externalId),
  );

  const openHistory = useCallback(
    ({ site }: Kitchen) => {
      const today = getLocalDate(now, site.timezone);
      navigation.navigate('Tabs', {
        screen: 'History',
        params: { siteId: site.id, ...getTrailingRange(today, dayCount) },
      });
    },
    [dayCount, navigation, now],
  );

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ siteId }) => siteId}
      contentContainerStyle={[
        contentContainerStyle,
        isSplitView && commonStyles.fullWidth,
      ]}
      refreshControl={refreshControl}
      ItemSeparatorComponent={isTable ? null : ListSeparator}
      ListHeaderComponent={
        <Stack gap="md" style={!isTable && styles.cardsHeader}>
          {notice}
          {/* Hidden during a search, so that the keyboard does not cover the matches. */}
          {searchText === '' && <SummaryTiles overviews={kitchens} />}
          {kitchens.length > 1 && (
            <SearchField
              label={t('overview.search')}
              value={searchText}
              onChangeText={onChangeSearchText}
            />
          )}
          {isTable && matches.length > 0 && <KitchenTableHeader />}
        </Stack>
      }
      ListEmptyComponent={<NoSearchResults searchText={searchText} />}
      renderItem={({ item: kitchen, index }) =>
        isTable ? (
          <KitchenTableRow
            kitchen={kitchen}
            now={now}
            isLast={index === matches.length - 1}
            onPress={openHistory}
          />
        ) : (
          <KitchenCard kitchen={kitchen} now={now} onPress={openHistory} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  cardsHeader: { paddingBottom: spacing.md },
});

export default KitchenList;
