import { z } from 'zod';
import { requiredSiteIdsSchema } from '../validation/fields';
import {
  type ClosurePeriod,
  closurePeriodSchema,
  type SiteClosure,
} from './siteClosure';

/** The closures of several sites that have the same name and dates. */
export const closureGroupSchema = closurePeriodSchema.safeExtend({
  siteIds: requiredSiteIdsSchema,
});
export type ClosureGroup = z.output<typeof closureGroupSchema>;

export const closureGroupUpdateSchema = z.object({
  group: closureGroupSchema,
  period: closurePeriodSchema,
});
export type ClosureGroupUpdate = z.output<typeof closureGroupUpdateSchema>;

export function getPeriodKey({
  startDate,
  endDate,
  name,
}: ClosurePeriod): string {
  return [startDate, endDate, name.toLowerCase()].join('|');
}

/** Groups the closures that are not deleted, in order of start date. */
export function groupClosures(closures: SiteClosure[]): ClosureGroup[] {
  const groupsByKey = new Map<string, ClosureGroup>();
  const currentClosures = closures.filter(
    ({ deletedAt }) => deletedAt === null,
  );
  for (const closure of currentClosures) {
    const { name, startDate, endDate, siteId } = closure;
    const key = getPeriodKey(closure);
    const group = groupsByKey.get(key) ?? {
      name,
      startDate,
      endDate,
      siteIds: [],
    };
    group.siteIds.push(siteId);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort((first, second) =>
    getPeriodKey(first) < getPeriodKey(second) ? -1 : 1,
  );
}
