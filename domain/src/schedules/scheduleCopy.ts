import { z } from 'zod';
import { groupBy } from '../collections';
import { deriveId } from '../ids';
import { idSchema, requiredSiteIdsSchema } from '../validation/fields';
import type { Schedule } from './schedule';

export const scheduleCopySchema = z.object({
  sourceSiteId: idSchema,
  targetSiteIds: requiredSiteIdsSchema,
});
export type ScheduleCopy = z.output<typeof scheduleCopySchema>;

export type ScheduleCopyResult = {
  createdCount: number;
  /** Schedules that a target site already had. */
  unchangedCount: number;
  /** Target sites that had no service times and received the source's. */
  updatedSiteCount: number;
};

function getCheckKey({ templateId, unitLabel }: Schedule): string {
  return [templateId, unitLabel?.toLowerCase()].join('|');
}

function getTimingKey({ frequency, weekdays, times }: Schedule): string {
  return [frequency, weekdays, times].join('|');
}

/**
 * Returns the `sourceSchedules` that a site with `targetSchedules` lacks. A
 * target schedule accounts for one source schedule with the same template and
 * unit label, even when the kitchen has moved its times.
 */
function listMissingSchedules(
  sourceSchedules: Schedule[],
  targetSchedules: Schedule[],
): Schedule[] {
  const targetsByCheckKey = groupBy(targetSchedules, getCheckKey);
  return [...groupBy(sourceSchedules, getCheckKey)].flatMap(
    ([checkKey, sources]) => {
      const targets = targetsByCheckKey.get(checkKey) ?? [];
      const targetTimingKeys = targets.map(getTimingKey);
      return sources
        .filter(source => !targetTimingKeys.includes(getTimingKey(source)))
        .slice(0, Math.max(sources.length - targets.length, 0));
    },
  );
}

/** Returns the copies to create at `siteId`. Ids derive from the source's, which identifies an earlier copy after any edit. */
export function buildMissingCopies(
  sourceSchedules: Schedule[],
  siteId: string,
  targetSchedules: Schedule[],
): Schedule[] {
  const copies = sourceSchedules.map(source => ({
    ...source,
    id: deriveId('schedule-copy', source.id, siteId),
    siteId,
  }));
  const copyIds = new Set(copies.map(({ id }) => id));
  const targetIds = new Set(targetSchedules.map(({ id }) => id));
  return listMissingSchedules(
    copies.filter(({ id }) => !targetIds.has(id)),
    targetSchedules.filter(({ id }) => !copyIds.has(id)),
  );
}
