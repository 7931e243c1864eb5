import { useAppSelector } from '../../store/hooks';
import type { MainScreenProps } from '../../types/navigation';
import ScheduleEditor from '../editor/ScheduleEditor';

const NewScheduleScreen = ({
  navigation,
  route,
}: MainScreenProps<'NewSchedule'>) => {
  const { site, templateId } = route.params;
  // The user can edit the site's service times while this screen is open.
  const cachedSite = useAppSelector(state => state.cache.sites[site.id]);

  return (
    <ScheduleEditor
      site={cachedSite ?? site}
      templateId={templateId}
      onSaved={navigation.goBack}
      onBack={navigation.goBack}
    />
  );
};

export default NewScheduleScreen;
