import type { Totals } from '../instances/totals';

/** An item of `GET /overview`. */
export type SiteOverview = {
  siteId: string;
  /** For the requested range, or for the site's current date when none is given. */
  totals: Totals;
  openAlertCount: number;
  lastDeviceContactAt: string | null;
};
