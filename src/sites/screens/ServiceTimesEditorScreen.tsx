import { useTranslation } from 'react-i18next';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import type { MainScreenProps } from '../../types/navigation';
import MealServiceFields from '../components/MealServiceFields';
import { useSiteForm } from '../useSiteForm';

const ServiceTimesEditorScreen = ({
  route,
}: MainScreenProps<'ServiceTimesEditor'>) => {
  const { site } = route.params;
  const { t } = useTranslation();
  const { control, submitProps } = useSiteForm(site);

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('sites.services.title')}
      subtitle={site.name}
      submitLabel={t('sites.editor.save')}
    >
      <MealServiceFields control={control} />
    </OnlineFormScreen>
  );
};

export default ServiceTimesEditorScreen;
