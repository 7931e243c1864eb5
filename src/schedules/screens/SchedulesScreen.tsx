import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useChosenSite } from '../../sites/useChosenSite';
import NoSites from '../../today/components/NoSites';
import type { MainScreenProps } from '../../types/navigation';
import SiteSchedules from '../components/SiteSchedules';

const SchedulesScreen = ({ navigation }: MainScreenProps<'Schedules'>) => {
  const { t } = useTranslation();
  const { site, setSiteId } = useChosenSite();

  return site ? (
    <SiteSchedules key={site.id} site={site} onSiteChange={setSiteId} />
  ) : (
    <Screen>
      <ScreenHeader title={t('schedules.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <NoSites />
      </ScreenScrollView>
    </Screen>
  );
};

export default SchedulesScreen;
