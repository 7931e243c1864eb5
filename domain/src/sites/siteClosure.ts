import { z } from 'zod';
import { MAX_CLOSURE_PERIODS, MAX_CLOSURES_PER_REQUEST } from '../limits';
import { countDaysBetween } from '../time/dates';
import { reportCode } from '../validation/fieldErrors';
import {
  buildListSchema,
  dateSchema,
  idSchema,
  nameSchema,
  requiredSiteIdsSchema,
} from '../validation/fields';

export const closurePeriodSchema = z
  .object({
    name: nameSchema,
    startDate: dateSchema,
    /** Inclusive. */
    endDate: dateSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    ...reportCode('end_before_start'),
    path: ['endDate'],
  });
export type ClosurePeriod = z.output<typeof closurePeriodSchema>;

export const siteClosureInputSchema = closurePeriodSchema.safeExtend({
  siteId: idSchema,
});
export type SiteClosureInput = z.output<typeof siteClosureInputSchema>;

export const bulkClosureInputSchema = z
  .object({
    siteIds: requiredSiteIdsSchema,
    siteClosures: buildListSchema(closurePeriodSchema, MAX_CLOSURE_PERIODS),
  })
  .superRefine(({ siteIds, siteClosures }, context) => {
    if (siteIds.length * siteClosures.length > MAX_CLOSURES_PER_REQUEST) {
      context.addIssue({
        code: 'too_big',
        origin: 'array',
        maximum: MAX_CLOSURES_PER_REQUEST,
        path: ['siteClosures'],
      });
    }
  });
export type BulkClosureInput = z.output<typeof bulkClosureInputSchema>;
export type BulkClosureResult = {
  createdCount: number;
  unchangedCount: number;
};

export type SiteClosure = SiteClosureInput & {
  id: string;
  /** When the closure was entered or last extended. */
  createdAt: string;
  createdBy: string;
  /** A deleted closure keeps its row so that the deletion reaches devices. */
  deletedAt: string | null;
};

export function countClosureDays({
  startDate,
  endDate,
}: ClosurePeriod): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function findClosure(
  closures: SiteClosure[],
  siteId: string,
  localDate: string,
): SiteClosure | undefined {
  return closures.find(
    closure =>
      closure.siteId === siteId &&
      closure.deletedAt === null &&
      closure.startDate <= localDate &&
      localDate <= closure.endDate,
  );
}
