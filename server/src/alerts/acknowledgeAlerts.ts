import {
  type Alert,
  DEADLINE_ALERT_KINDS,
  type SiteAcknowledgementResult,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { ALERT_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { isInScope, selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { getSite } from '../sites/queries';
import { auditChanges, runInTransaction } from '../transactions';
import { IS_ALERT_OPEN } from './queries';

/** Never overwrites an acknowledgement, and returns only the alerts that had none. */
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

/** Returns the alert with its first acknowledgement, which can be another user's. */
export async function acknowledgeAlert(
  context: UserContext,
  id: string,
): Promise<Alert> {
  await acknowledgeAlerts(context, [id]);
  return selectInScope(context.database, context.user, 'alerts')
    .select(ALERT_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Alert', id));
}

/** Leaves fails and conflicts open, because each needs its own review. */
export async function acknowledgeDeadlineAlerts(
  context: UserContext,
  siteId: string,
): Promise<SiteAcknowledgementResult> {
  const site = await getSite(context, siteId, 'siteId');
  const openAlerts = await context.database
    .selectFrom('alerts')
    .select('id')
    .where('siteId', '=', site.id)
    .where('kind', 'in', DEADLINE_ALERT_KINDS)
    .where(IS_ALERT_OPEN)
    .execute();
  const alerts = await acknowledgeAlerts(
    context,
    openAlerts.map(({ id }) => id),
  );
  return { acknowledgedCount: alerts.length };
}
