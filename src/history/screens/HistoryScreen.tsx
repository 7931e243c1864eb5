import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import SelectedCheckPane from '../../checks/SelectedCheckPane';
import { useCheckSelection } from '../../checks/useCheckSelection';
import { toDateRangeChoice } from '../../components/dateRange/dateRangeChoice';
import Screen from '../../components/layout/Screen';
import SplitView from '../../components/layout/SplitView';
import EmptyState from '../../components/states/EmptyState';
import { useNow } from '../../sync/useNow';
import type { MainTabParamList } from '../../types/navigation';
import HistoryHeader from '../components/HistoryHeader';
import HistoryList from '../components/HistoryList';
import { useHistory } from '../useHistory';
import { DEFAULT_CHOICES, useHistoryFilters } from '../useHistoryFilters';

type Props = BottomTabScreenProps<MainTabParamList, 'History'>;

const HistoryScreen = ({ navigation, route }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const filters = useHistoryFilters(now);
  const history = useHistory(filters.filter, now);
  const { pane, openSelection } = useCheckSelection();
  const { siteId, from, to } = route.params ?? {};

  // Clearing the parameters lets the same ones apply again after the user has changed a filter.
  const consumeParams = useEffectEvent(() => {
    filters.changeChoices({
      ...DEFAULT_CHOICES,
      siteId,
      dates:
        from && to
          ? toDateRangeChoice({ from, to }, filters.today)
          : DEFAULT_CHOICES.dates,
    });
    pane.requestSelection(null);
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (siteId || from || to) {
      consumeParams();
    }
  }, [siteId, from, to]);

  return (
    <SplitView
      list={
        <Screen>
          <HistoryHeader filters={filters} />
          <HistoryList
            history={history}
            filters={filters}
            now={now}
            selectedInstanceId={pane.selection?.instance.id}
            onOpenCheck={openSelection}
          />
        </Screen>
      }
      detail={
        pane.selection && <SelectedCheckPane pane={pane} {...pane.selection} />
      }
      placeholder={
        <EmptyState
          icon="reader-outline"
          title={t('history.placeholder.title')}
          message={t('history.placeholder.message')}
        />
      }
    />
  );
};

export default HistoryScreen;
