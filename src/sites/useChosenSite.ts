import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectActiveSites, selectCurrentSite } from './siteSelectors';

/** A screen's own choice of site. It starts as Today's site, which it never changes. */
export function useChosenSite() {
  const sites = useAppSelector(selectActiveSites);
  const [siteId, setSiteId] = useState(useAppSelector(selectCurrentSite)?.id);

  return {
    /** Undefined when the user has no active site. */
    site: sites.find(({ id }) => id === siteId) ?? sites[0],
    setSiteId,
  };
}
