import {
  type Alert,
  ALERT_KINDS,
  DEADLINE_ALERT_KINDS,
  getAlertClosedAt,
  idSchema,
  instantSchema,
  nameSchema,
  type Page,
} from '@trivet/domain';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { ALERT_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { parseInput } from '../http/input';
import { buildCursorSchema, buildPage, PAGE_SIZE } from '../http/pagination';
import { IS_ALERT_OPEN } from './queries';

type PageRequest = {
  /** Selects rows of `sites` within the user's scope. */
  siteCondition: Expression<SqlBool>;
  deadlineLimit?: number;
  cursor?: string;
};

const openKeySchema = z.object({
  siteRank: z.int32(),
  siteName: nameSchema,
  siteId: idSchema,
  kindRank: z.int32(),
  createdAt: instantSchema,
  dueAt: instantSchema,
  id: idSchema,
});
type OpenKey = z.output<typeof openKeySchema>;

const closedKeySchema = z.object({ closedAt: instantSchema, id: idSchema });

const SELECTED_COLUMNS = sql.join(
  ALERT_COLUMNS.map(column => sql.ref(`alerts.${column}`)),
);
const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

function parseCursor<Key>(keySchema: z.ZodType<Key>, cursor?: string) {
  const schema = z.object({ cursor: buildCursorSchema(keySchema) });
  return parseInput(schema, { cursor }).cursor;
}

function buildAfterKeyCondition(key: OpenKey) {
  const rowGroup = sql`(site.rank, site.sort_name, site.id, kinds.rank)`;
  const keyGroup = sql`(${key.siteRank}, lower(${key.siteName}), ${key.siteId}, ${key.kindRank})`;
  return sql`${rowGroup} >= ${keyGroup} and (
    ${rowGroup} > ${keyGroup}
    or (alerts.created_at, instances.due_at, alerts.id)
      < (${key.createdAt}, ${key.dueAt}, ${key.id})
  )`;
}

/** Orders sites with an open fail first and then by name, and each site's alerts by kind and then newest first. */
export async function listOpenAlerts(
  database: Database,
  { siteCondition, deadlineLimit, cursor }: PageRequest,
): Promise<Page<Alert>> {
  const key = parseCursor(openKeySchema, cursor);
  // Both sorts use the column `sort_name`, which lets PostgreSQL stop after the first few sites.
  const { rows } = await sql<Alert & OpenKey>`
    select alert.*, site.rank as site_rank, site.name as site_name,
      kinds.rank as kind_rank
    from (
      select id, name, lower(name) as sort_name, case when exists (
        select from alerts where site_id = sites.id and kind = 'fail'
          and ${IS_ALERT_OPEN}
      ) then 1 else 2 end as rank
      from sites where ${siteCondition}
      order by rank, sort_name, id
    ) as site
    cross join unnest(array[${sql.join(ALERT_KINDS.map(sql.lit))}])
      with ordinality as kinds (kind, rank)
    cross join lateral (
      select ${SELECTED_COLUMNS}, instances.due_at
      from alerts join instances on instances.id = alerts.instance_id
      where alerts.site_id = site.id and alerts.kind = kinds.kind
        and ${IS_ALERT_OPEN}
        and ${key ? buildAfterKeyCondition(key) : sql`true`}
      order by alerts.created_at desc, instances.due_at desc, alerts.id desc
      limit case when kinds.kind in (${sql.join(DEADLINE_ALERT_KINDS)})
        then ${deadlineLimit ?? ROW_LIMIT} else ${ROW_LIMIT} end
    ) as alert
    order by site.rank, site.sort_name, site.id, kinds.rank,
      alert.created_at desc, alert.due_at desc, alert.id desc
    limit ${ROW_LIMIT}
  `.execute(database);

  const keyedRows = rows.map(row => {
    const { siteRank, siteName, kindRank, dueAt, ...alert } = row;
    const { siteId, createdAt, id } = alert;
    return {
      alert,
      key: { siteRank, siteName, siteId, kindRank, createdAt, dueAt, id },
    };
  });
  const page = buildPage(keyedRows, row => row.key);
  return { ...page, items: page.items.map(({ alert }) => alert) };
}

/** Orders the most recently closed first. The limit for each site keeps the cost independent of the table's size. */
export async function listClosedAlerts(
  database: Database,
  { siteCondition, cursor }: PageRequest,
): Promise<Page<Alert>> {
  const key = parseCursor(closedKeySchema, cursor);
  const closedAt = sql`coalesce(alerts.ack_at, alerts.resolved_at)`;
  const order = sql`${closedAt} desc, alerts.id desc`;
  const isAfterKey = key
    ? sql`(${closedAt}, alerts.id) < (${key.closedAt}, ${key.id})`
    : sql`true`;

  const { rows } = await sql<Alert>`
    select alerts.* from sites cross join lateral (
      select ${SELECTED_COLUMNS} from alerts
      where site_id = sites.id and ${closedAt} is not null and ${isAfterKey}
      order by ${order} limit ${ROW_LIMIT}
    ) as alerts
    where ${siteCondition}
    order by ${order} limit ${ROW_LIMIT}
  `.execute(database);
  return buildPage(rows, alert => ({
    closedAt: getAlertClosedAt(alert),
    id: alert.id,
  }));
}
