import type { Schedule, Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import SplitView from '../../components/layout/SplitView';
import EmptyState from '../../components/states/EmptyState';
import { useDetailPane } from '../../navigation/useDetailPane';
import ScheduleEditor from '../editor/ScheduleEditor';
import { useSiteSchedules } from '../useSiteSchedules';
import ScheduleList from './ScheduleList';

type Props = { site: Site; onSiteChange: (siteId: string) => void };

const SiteSchedules = ({ site, onSiteChange }: Props) => {
  const { t } = useTranslation();
  const query = useSiteSchedules(site.id);
  const pane = useDetailPane<{ schedule?: Schedule }>();
  const selectedId = pane.selection?.schedule?.id;

  const openSchedule = (schedule?: Schedule) => {
    if (!pane.selection || schedule?.id !== selectedId) {
      pane.requestSelection({ schedule });
    }
  };

  const switchSite = async (siteId: string) => {
    if (await pane.requestSelection(null)) {
      onSiteChange(siteId);
    }
  };

  return (
    <SplitView
      list={
        <ScheduleList
          site={site}
          query={query}
          selectedId={selectedId}
          onSiteChange={switchSite}
          onOpen={openSchedule}
        />
      }
      detail={
        pane.selection && (
          <ScheduleEditor
            key={selectedId}
            site={site}
            schedule={pane.selection.schedule}
            onDirtyChange={pane.setIsDirty}
            onSaved={() => pane.replaceSelection(null)}
            onBack={pane.onBack}
          />
        )
      }
      placeholder={
        Boolean(query.entries?.length) && (
          <EmptyState
            icon="calendar-outline"
            title={t('schedules.chooseTitle')}
            message={t('schedules.chooseMessage')}
          />
        )
      }
    />
  );
};

export default SiteSchedules;
