import { z } from 'zod';
import type { Totals } from '../instances/totals';
import { MAX_RANGE_DAYS } from '../limits';
import { addFieldErrors } from '../validation/fieldErrors';
import { dateSchema } from '../validation/fields';

/** A whole week, so that it always includes five school days. */
export const RECENT_DAY_COUNT = 7;

/** `to` defaults to each site's current date, and `from` to the first of the last `dayCount` dates. */
export const overviewQuerySchema = z
  .object({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    dayCount: z.coerce.number().int().min(1).max(MAX_RANGE_DAYS).default(1),
  })
  .superRefine(({ from, to }, context) => {
    if (from && to && to < from) {
      addFieldErrors(context, { to: 'end_before_start' });
    }
  });
export type OverviewQuery = z.output<typeof overviewQuerySchema>;

export type RecentDay = { date: string } & Pick<
  Totals,
  'completedCount' | 'missedCount' | 'failedCount'
>;

/** An item of `GET /overview`. */
export type SiteOverview = {
  siteId: string;
  /** For the requested range. */
  totals: Totals;
  todayTotals: Totals;
  /** The last `RECENT_DAY_COUNT` dates, ending with the site's current date. */
  recentDays: RecentDay[];
  isClosedToday: boolean;
  openAlertCount: number;
  openFailCount: number;
  lastDeviceContactAt: string | null;
  isDeviceSilent: boolean;
};
