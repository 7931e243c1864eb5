import {
  addMinutes,
  CATEGORIES_BY_STATUS,
  type CheckInstance,
  type DailyTotals,
  dateSchema,
  DEFAULT_REMINDER_LEAD_MINS,
  type HistoryFilter,
  idSchema,
  instantSchema,
  type Page,
} from '@trivet/domain';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { buildCursorSchema, buildPage, PAGE_SIZE } from '../http/pagination';
import {
  buildCategoryExpression,
  buildTotals,
  COUNTS_EXPRESSION,
} from '../overview/totals';

export const historyCursorSchema = buildCursorSchema(
  z.tuple([dateSchema, instantSchema, idSchema]),
);
export type HistoryCursor = z.output<typeof historyCursorSchema>;

/** `siteIds` are sites that the user may access. */
type InstanceFilter = HistoryFilter & { siteIds: string[]; now: string };

/** Applies every part of `filter` except `status`. */
function selectInstances(database: Database, filter: InstanceFilter) {
  const query = database
    .selectFrom('instances')
    .where('siteId', '=', matchAny(filter.siteIds))
    .where('localDate', '>=', filter.from)
    .where('localDate', '<=', filter.to);
  return filter.templateId
    ? query.where('templateId', '=', filter.templateId)
    : query;
}

function matchStatus({ status, now }: InstanceFilter): Expression<SqlBool> {
  const category = buildCategoryExpression(now);
  // Unlike `exists`, a counting subquery is never planned as a scan of every record.
  const isListed = sql<SqlBool>`(
    ${category} is not null
    or (select count(*) from records where instance_id = instances.id) > 0
  )`;
  const isUpcoming = sql`(
    started_at is null and due_at > ${addMinutes(now, DEFAULT_REMINDER_LEAD_MINS)}
  )`;
  switch (status) {
    case undefined:
      return isListed;
    case 'not_open':
      return sql`${isListed} and ${category} is distinct from 'open'`;
    case 'failed':
      return sql`${category} is not null and outcome = 'fail'`;
    case 'upcoming':
      return sql`${category} = 'open' and ${isUpcoming}`;
    case 'due':
      return sql`${category} = 'open' and not ${isUpcoming}`;
    default:
      return sql`${category} = ${matchAny(CATEGORIES_BY_STATUS[status])}`;
  }
}

export async function listDailyTotals(
  database: Database,
  filter: InstanceFilter,
): Promise<DailyTotals[]> {
  // `offset 0` keeps the planner from inlining the category, which each count would then evaluate again.
  const instances = selectInstances(database, filter)
    .select(['localDate', 'outcome', 'cancelledAt'])
    .select(buildCategoryExpression(filter.now).as('category'))
    .offset(sql.lit(0));
  const rows = await database
    .selectFrom(instances.as('instances'))
    .select(['localDate', COUNTS_EXPRESSION.as('counts')])
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
  return rows.map(({ localDate, counts }) => ({
    localDate,
    ...buildTotals(counts),
  }));
}

export async function listInstances(
  database: Database,
  filter: InstanceFilter,
  cursor: HistoryCursor,
): Promise<Page<CheckInstance>> {
  let query = selectInstances(database, filter)
    .select(INSTANCE_COLUMNS)
    .where(matchStatus(filter))
    .orderBy('localDate', 'desc')
    .orderBy('dueAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('localDate', 'dueAt', 'id'), '<', tuple(...cursor)),
    );
  }
  return buildPage(await query.execute(), ({ localDate, dueAt, id }) => [
    localDate,
    dueAt,
    id,
  ]);
}
