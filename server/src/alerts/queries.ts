import { type Alert, DEADLINE_ALERT_KINDS } from '@trivet/domain';
import { sql } from 'kysely';
import { ALERT_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { defineBulkInsert } from '../database/defineBulkInsert';
import type { Placeholder } from '../database/defineStatement';
import { matchAny } from '../database/expressions';

export const IS_ALERT_OPEN = sql<boolean>`ack_at is null and resolved_at is null`;

export const alertInsert = defineBulkInsert('alerts', ALERT_COLUMNS);

/** Every alert is created by this query. An alert that exists is left as it is, unless it was resolved, which reopens it. */
export function buildCreateAlertsQuery(alerts: Alert[] | Placeholder) {
  return sql`
    ${alertInsert.buildQuery(alerts)}
    on conflict (id) do update set resolved_at = null
      where alerts.resolved_at is not null
  `;
}

export async function createAlerts(
  transaction: Database,
  alerts: Alert[],
): Promise<void> {
  await buildCreateAlertsQuery(alerts).execute(transaction);
}

export function buildResolveAlertsQuery(
  instanceIds: string[] | Placeholder,
  resolvedAt: string | Placeholder,
  kinds = DEADLINE_ALERT_KINDS,
) {
  return sql`
    update alerts set resolved_at = ${resolvedAt}
    where instance_id = ${matchAny(instanceIds)}
      and kind in (${sql.join(kinds)}) and resolved_at is null
  `;
}

/** `kinds` defaults to overdue and missed. */
export async function resolveAlerts(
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
