import { formatDate, getLocalDate, type Site } from '@trivet/domain';
import AddCheckButton from '../../adhoc/components/AddCheckButton';
import { type Check, findOutcomeRecord } from '../../checks/Check';
import SelectedCheckPane from '../../checks/SelectedCheckPane';
import { useCheckSelection } from '../../checks/useCheckSelection';
import Screen from '../../components/layout/Screen';
import SplitView from '../../components/layout/SplitView';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useDraftResumption } from '../../recording/drafts/useDraftResumption';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import { selectTodayChecks } from '../todaySelectors';
import PanePlaceholder from './PanePlaceholder';
import TodayHeader from './TodayHeader';
import TodayList from './TodayList';

type Props = { site: Site };

const TodayAtSite = ({ site }: Props) => {
  const navigation = useMainNavigation();
  const now = useNow();
  const today = getLocalDate(now, site.timezone);
  const checks = useAppSelector(state =>
    selectTodayChecks(state, site.id, today),
  );
  const hasOtherSites = useAppSelector(
    state => selectActiveSites(state).length > 1,
  );
  const { pane, openSelection } = useCheckSelection();
  useDraftResumption(site);

  const openCheck = (check: Check) =>
    openSelection({
      instance: check.instance,
      site,
      recordId: findOutcomeRecord(check)?.id,
    });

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
            selectedInstanceId={pane.selection?.instance.id}
            onOpenCheck={openCheck}
          />
          <AddCheckButton site={site} />
        </Screen>
      }
      detail={
        pane.selection && <SelectedCheckPane pane={pane} {...pane.selection} />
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
