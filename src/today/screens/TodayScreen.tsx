import SitePicker from '../../sites/components/SitePicker';
import {
  selectActiveSites,
  selectCurrentSite,
} from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import TodayAtSite from '../components/TodayAtSite';
import TodayWithoutSite from '../components/TodayWithoutSite';

const TodayScreen = () => {
  const site = useAppSelector(selectCurrentSite);
  const hasSites = useAppSelector(state => selectActiveSites(state).length > 0);

  if (site) {
    return <TodayAtSite key={site.id} site={site} />;
  }
  return hasSites ? <SitePicker /> : <TodayWithoutSite />;
};

export default TodayScreen;
