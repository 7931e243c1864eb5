import { type Alert, DEADLINE_ALERT_KINDS } from '@trivet/domain';
import { sql } from 'kysely';
import { ALERT_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';

/**
 * Every alert is created here. An alert that exists is left as it is, unless it
 * was resolved, which reopens it. Returns the created and reopened alerts.
 */
export async function createAlerts(
  transaction: Database,
  alerts: Alert[],
): Promise<Alert[]> {
  if (alerts.length === 0) {
    return [];
  }
  return transaction
    .insertInto('alerts')
    .values(alerts)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ resolvedAt: null })
        .where('alerts.resolvedAt', 'is not', null),
    )
    .returning(ALERT_COLUMNS)
    .execute();
}

export function buildResolveAlertsQuery(
  instanceIds: string[],
  resolvedAt: string,
  kinds = DEADLINE_ALERT_KINDS,
) {
  return sql`
    update alerts set resolved_at = ${resolvedAt}
    where instance_id = ${matchAny(instanceIds)}
      and kind in (${sql.join(kinds)}) and resolved_at is null
  `;
}

/** Resolves the overdue and missed alerts of `instanceIds`, or only those of `kinds`. */
export async function resolveDeadlineAlerts(
  transaction: Database,
  instanceIds: string[],
  resolvedAt: string,
  kinds = DEADLINE_ALERT_KINDS,
): Promise<void> {
  if (instanceIds.length > 0) {
    await buildResolveAlertsQuery(instanceIds, resolvedAt, kinds).execute(
      transaction,
    );
  }
}
