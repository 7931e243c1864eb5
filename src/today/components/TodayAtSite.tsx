import {
  type CheckInstance,
  formatDate,
  getLocalDate,
  type Site,
} from '@trivet/domain';
import AddCheckButton from '../../adhoc/components/AddCheckButton';
import type { Check } from '../../checks/Check';
import Screen from '../../components/layout/Screen';
import SplitView from '../../components/layout/SplitView';
import { useDetailPane } from '../../navigation/useDetailPane';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import CheckPane from '../../recording/components/CheckPane';
import { removeFormDraft } from '../../recording/drafts/formDraftThunks';
import { useDraftResumption } from '../../recording/drafts/useDraftResumption';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import { useLayout } from '../../theme';
import { selectTodayChecks } from '../todaySelectors';
import PanePlaceholder from './PanePlaceholder';
import TodayHeader from './TodayHeader';
import TodayList from './TodayList';

type Props = { site: Site };

const TodayAtSite = ({ site }: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { isSplitView } = useLayout();
  const now = useNow();
  const today = getLocalDate(now, site.timezone);
  const checks = useAppSelector(state =>
    selectTodayChecks(state, site.id, today),
  );
  const hasOtherSites = useAppSelector(
    state => selectActiveSites(state).length > 1,
  );
  const pane = useDetailPane<CheckInstance>(({ id }) =>
    dispatch(removeFormDraft(id)),
  );
  useDraftResumption(site);

  const openCheck = ({ instance }: Check) => {
    if (!isSplitView) {
      navigation.navigate('RecordCheck', { instance, site });
    } else if (instance.id !== pane.selection?.id) {
      pane.requestSelection(instance);
    }
  };

  const switchSite = async () => {
    if (await pane.requestSelection(null)) {
      navigation.navigate('SitePicker');
    }
  };

  return (
    <SplitView
      list={
        <Screen>
          <TodayHeader
            siteId={site.id}
            title={site.name}
            subtitle={formatDate(today, 'long')}
            checks={checks}
            onSwitchSite={hasOtherSites ? switchSite : undefined}
          />
          <TodayList
            site={site}
            checks={checks}
            now={now}
            selectedInstanceId={pane.selection?.id}
            onOpenCheck={openCheck}
          />
          <AddCheckButton site={site} />
        </Screen>
      }
      detail={
        pane.selection && (
          <CheckPane
            instance={pane.selection}
            site={site}
            onBack={pane.onBack}
            onDirtyChange={pane.setIsDirty}
            onFinish={pane.replaceSelection}
          />
        )
      }
      placeholder={
        checks.length > 0 && (
          <PanePlaceholder checks={checks} onOpenCheck={openCheck} />
        )
      }
    />
  );
};

export default TodayAtSite;
