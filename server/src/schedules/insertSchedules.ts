import type { Schedule } from '@trivet/domain';
import { SCHEDULE_COLUMNS } from '../database/columns';
import { defineBulkInsert } from '../database/defineBulkInsert';
import { writeAndReconcile } from '../instances/reconciliation';
import { auditChanges, type WriteContext } from '../transactions';

const scheduleInsert = defineBulkInsert('schedules', SCHEDULE_COLUMNS);

/** Stores `schedules` with their audit entries and their instances for today and tomorrow. */
export async function insertSchedules(
  context: WriteContext,
  schedules: Schedule[],
): Promise<void> {
  const scheduleIds = schedules.map(({ id }) => id);
  await writeAndReconcile(context, { scheduleIds }, () =>
    scheduleInsert.buildQuery(schedules).execute(context.database),
  );
  await auditChanges(
    context,
    'schedule',
    schedules.map(after => ({ after })),
  );
}
