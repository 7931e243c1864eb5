import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import {
  selectActiveSites,
  selectCurrentSite,
} from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import NoSites from '../../today/components/NoSites';
import type { MainScreenProps } from '../../types/navigation';
import SiteSchedules from '../components/SiteSchedules';

/** Choosing a site here leaves Today's site as it is. */
const SchedulesScreen = ({ navigation }: MainScreenProps<'Schedules'>) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectActiveSites);
  const currentSite = useAppSelector(selectCurrentSite);
  const [siteId, setSiteId] = useState(currentSite?.id);
  const site = sites.find(({ id }) => id === siteId) ?? sites[0];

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
