import { summariseNames } from '../i18n/formatters';
import { selectSites } from '../sites/siteSelectors';
import { useAppSelector } from '../store/hooks';

/** Returns "Oakfield, Riverside and 12 more". */
export function useSiteNames(siteIds: string[]): string {
  const sites = useAppSelector(selectSites).filter(({ id }) =>
    siteIds.includes(id),
  );
  return summariseNames(sites.map(({ name }) => name));
}
