import { hasPermission, type User } from '@trivet/domain';
import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { Database } from './connection';
import { matchAny } from './expressions';
import type { Tables } from './tables';

export type Scope = Pick<User, 'orgId' | 'role' | 'siteIds'>;

type Condition = Expression<SqlBool>;

function matchOrganisation(user: Scope, table: string): Condition {
  return sql`${sql.ref(`${table}.orgId`)} = ${user.orgId}`;
}

function matchSites(user: Scope): Condition {
  return hasPermission(user, 'accessAllSites')
    ? sql`sites.org_id = ${user.orgId}`
    : sql`(sites.org_id = ${user.orgId} and sites.id = ${matchAny(user.siteIds)})`;
}

function matchSiteId(user: Scope, table: string): Condition {
  return sql`${sql.ref(`${table}.siteId`)}
    in (select id from sites where ${matchSites(user)})`;
}

function matchEverySiteId(user: Scope, table: string): Condition {
  return sql`(${matchOrganisation(user, table)} and ${sql.ref(`${table}.siteIds`)}
    <@ array(select id from sites where ${matchSites(user)}))`;
}

/** Tables that are absent, such as photos and templateVersions, are joined to their parent. */
const SCOPE_CONDITIONS = {
  users: matchOrganisation,
  templates: matchOrganisation,
  auditEntries: matchOrganisation,
  sites: matchSites,
  siteClosures: matchSiteId,
  teamMembers: matchSiteId,
  deviceContacts: matchSiteId,
  schedules: matchSiteId,
  instances: matchSiteId,
  records: matchSiteId,
  alerts: matchSiteId,
  reportSubscriptions: matchEverySiteId,
};

export type ScopedTable = keyof typeof SCOPE_CONDITIONS;

/** The condition for rows of `table` that `user` may access, for updates and joins. */
export function isInScope(user: Scope, table: ScopedTable): Condition {
  return SCOPE_CONDITIONS[table](user, table);
}

/** Starts every query made on a user's behalf: `selectFrom(table)`, limited to their organisation and sites. */
export function selectInScope<Table extends ScopedTable>(
  database: Database,
  user: Scope,
  table: Table,
): SelectQueryBuilder<Tables, Table, object> {
  const query: unknown = database
    .selectFrom<ScopedTable>(table)
    .where(isInScope(user, table));
  // Kysely cannot infer a query's type from a generic table name.
  return query as SelectQueryBuilder<Tables, Table, object>;
}
