import type { Alert } from '@trivet/domain';
import type { UserContext } from '../context';
import { ALERT_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { isInScope } from '../database/scope';
import { auditChanges, runInTransaction } from '../transactions';

/** The first acknowledgement stands, so this returns only the alerts that had none. */
export function acknowledgeAlerts(
  userContext: UserContext,
  ids: string[],
): Promise<Alert[]> {
  return runInTransaction(userContext, async context => {
    const { database, user, now } = context;
    const alerts = await database
      .updateTable('alerts')
      .set({ ackBy: user.id, ackByName: user.displayName, ackAt: now })
      .where(isInScope(user, 'alerts'))
      .where('id', '=', matchAny(ids))
      .where('ackAt', 'is', null)
      .returning(ALERT_COLUMNS)
      .execute();
    await auditChanges(
      context,
      'alert',
      alerts.map(({ id, ackAt }) => ({
        before: { id, ackAt: null },
        after: { id, ackAt },
      })),
    );
    return alerts;
  });
}
