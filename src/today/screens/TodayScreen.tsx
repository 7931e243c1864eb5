import { useEffect } from 'react';
import { siteOpened } from '../../settings/preferencesSlice';
import SitePicker from '../../sites/components/SitePicker';
import {
  selectActiveSites,
  selectCurrentSite,
} from '../../sites/siteSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import TodayAtSite from '../components/TodayAtSite';
import TodayWithoutSite from '../components/TodayWithoutSite';

const TodayScreen = () => {
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectCurrentSite);
  const hasSites = useAppSelector(state => selectActiveSites(state).length > 0);
  const siteId = site?.id;

  // A user's only site is never picked. Storing it keeps it open when they gain another.
  useEffect(() => {
    if (siteId) {
      dispatch(siteOpened(siteId));
    }
  }, [dispatch, siteId]);

  if (site) {
    return <TodayAtSite key={site.id} site={site} />;
  }
  return hasSites ? <SitePicker /> : <TodayWithoutSite />;
};

export default TodayScreen;
