import { compareSeverity, type Site, type SiteOverview } from '@trivet/domain';
import { compareNames } from '../i18n/formatters';

export type Kitchen = SiteOverview & { site: Site };

/** Joins each overview to its site, leaves out deactivated sites, and sorts the worst first. */
export function rankKitchens(
  overviews: SiteOverview[],
  sitesById: Record<string, Site>,
): Kitchen[] {
  return overviews
    .flatMap(overview => {
      const site = sitesById[overview.siteId];
      return site?.active ? { ...overview, site } : [];
    })
    .sort(
      (first, second) =>
        compareSeverity(first, second) ||
        compareNames(first.site.name, second.site.name),
    );
}
