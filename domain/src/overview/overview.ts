import { z } from 'zod';
import type { Totals } from '../instances/totals';
import { addFieldErrors } from '../validation/fieldErrors';
import { dateSchema } from '../validation/fields';

/** An omitted date means each site's current date. */
export const overviewQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .superRefine(({ from, to }, context) => {
    if (from && to && to < from) {
      addFieldErrors(context, { to: 'end_before_start' });
    }
  });
export type OverviewQuery = z.output<typeof overviewQuerySchema>;

/** An item of `GET /overview`. */
export type SiteOverview = {
  siteId: string;
  /** For the requested range, or for the site's current date when none is given. */
  totals: Totals;
  openAlertCount: number;
  lastDeviceContactAt: string | null;
};
