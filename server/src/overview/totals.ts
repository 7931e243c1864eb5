import {
  calculateCompletionPercent,
  type InstanceCategory,
  type Totals,
} from '@trivet/domain';
import { type RawBuilder, sql } from 'kysely';

// The SQL counterpart of the domain's getInstanceCategory and calculateTotals.
// A property test asserts that they are equal.

export type Counts = Omit<Totals, 'completionPercent'>;

/** The category of a row of `instances`; null for one that no total counts. */
export function buildCategoryExpression(
  now: string,
): RawBuilder<InstanceCategory | null> {
  return sql`case
    when instances.cancelled_at is not null then null
    when instances.schedule_id is null and instances.recheck_of_record_id is null
      then case when instances.outcome is not null then 'adhoc' end
    when instances.outcome = 'skipped'
      then case when instances.is_late then 'missed' else 'skipped' end
    when instances.outcome is not null
      then case when instances.is_late then 'late' else 'completed' end
    when instances.missed_after < ${now} then 'missed'
    when instances.started_at is null and instances.due_at < ${now} then 'overdue'
    else 'open'
  end`;
}

/** An aggregate over a subquery of `instances` that selects each row's `category`. `buildTotals` completes its result. */
export const COUNTS_EXPRESSION = sql<Counts>`json_build_object(
  'completedCount', count(*) filter (where category = 'completed'),
  'missedCount', count(*) filter (where category in ('missed', 'late')),
  'lateCount', count(*) filter (where category = 'late'),
  'overdueCount', count(*) filter (where category = 'overdue'),
  'openCount', count(*) filter (where category = 'open'),
  'skippedCount', count(*) filter (where category = 'skipped'),
  'adhocCount', count(*) filter (where category = 'adhoc'),
  'failedCount', count(*) filter (
    where instances.outcome = 'fail' and instances.cancelled_at is null
  )
)`;

export function buildTotals(counts: Counts): Totals {
  return { ...counts, completionPercent: calculateCompletionPercent(counts) };
}
