import {
  type AlertDetail,
  alertFilterSchema,
  type OpenAlertCount,
  type Page,
} from '@trivet/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../context';
import { isInScope, selectInScope } from '../database/scope';
import { getSite } from '../sites/queries';
import { loadAlertDetails } from './alertDetails';
import { listClosedAlerts, listOpenAlerts } from './alertPages';
import { IS_ALERT_OPEN } from './queries';

export const alertQuerySchema = alertFilterSchema.extend({
  cursor: z.string().optional(),
});

export async function listAlerts(
  context: UserContext,
  { siteId, status, ...paging }: z.output<typeof alertQuerySchema>,
): Promise<Page<AlertDetail>> {
  const { database, user } = context;
  const siteCondition = siteId
    ? sql<boolean>`sites.id = ${(await getSite(context, siteId)).id}`
    : isInScope(user, 'sites');
  const listPage = status === 'open' ? listOpenAlerts : listClosedAlerts;

  const { items, nextCursor } = await listPage(database, {
    ...paging,
    siteCondition,
  });
  return { items: await loadAlertDetails(database, items), nextCursor };
}

export async function countOpenAlerts({
  database,
  user,
}: UserContext): Promise<Page<OpenAlertCount>> {
  const items = await selectInScope(database, user, 'alerts')
    .select(({ fn }) => [
      'siteId',
      'kind',
      fn.countAll<number>().as('alertCount'),
    ])
    .where(IS_ALERT_OPEN)
    .groupBy(['siteId', 'kind'])
    .orderBy('siteId')
    .orderBy('kind')
    .execute();
  return { items, nextCursor: null };
}
