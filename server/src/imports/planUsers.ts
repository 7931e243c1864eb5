import {
  type Role,
  type Site,
  type User,
  userInputSchema,
  validateInput,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { ColumnDefinition } from './csvHeader';
import {
  planRefusal,
  planSkip,
  planWrite,
  type RowPlan,
  toImportIssues,
} from './importPlan';
import type { CsvRow } from './readCsv';
import { resolveSiteList } from './resolveSiteList';
import { createSiteIndex } from './siteIndex';
import { cleanText, createTextIndex, getMatchKey } from './text';

type Column = 'name' | 'email' | 'role' | 'sites';
type UserRow = CsvRow<Column>;

export const USER_IMPORT_COLUMNS: ColumnDefinition<Column>[] = [
  {
    column: 'name',
    headings: ['name', 'fullname', 'displayname'],
    isRequired: true,
  },
  {
    column: 'email',
    headings: ['email', 'emailaddress', 'workemail'],
    isRequired: true,
  },
  { column: 'role', headings: ['role'], isRequired: true },
  {
    column: 'sites',
    headings: ['sites', 'site', 'schools', 'school', 'kitchens', 'kitchen'],
    isRequired: true,
  },
];

const COLUMN_BY_FIELD = {
  displayName: 'name',
  email: 'email',
  role: 'role',
  siteIds: 'sites',
} as const;

const ROLE_ALIASES = new Map<string, Role>([
  ['kitchen staff', 'staff'],
  ['kitchen manager', 'manager'],
  ['administrator', 'admin'],
]);

type Organisation = { importer: User; users: User[]; sites: Site[] };

function createLookups(rows: UserRow[], { users, sites }: Organisation) {
  return {
    siteIndex: createSiteIndex(sites),
    siteLabels: new Map(
      sites.map(({ id, name, externalId }) => [
        id,
        externalId ? `${name} (${externalId})` : name,
      ]),
    ),
    findUsers: createTextIndex(users, user => user.email),
    findRows: createTextIndex(rows, row => row.email),
  };
}

function planUser(
  row: UserRow,
  lookups: ReturnType<typeof createLookups>,
  importer: User,
): RowPlan<User> {
  const label = {
    rowNumber: row.rowNumber,
    name: cleanText(row.name),
    identifier: row.email.toLowerCase(),
  };
  const [before] = lookups.findUsers(row.email);
  if (before?.active === false) {
    return planSkip(label, 'deactivated');
  }

  const { siteIds, issues } = resolveSiteList(row.sites, lookups.siteIndex);
  const role = ROLE_ALIASES.get(getMatchKey(row.role)) ?? getMatchKey(row.role);
  if (lookups.findRows(row.email).length > 1) {
    issues.push({
      column: 'email',
      code: 'repeated_in_file',
      value: row.email,
    });
  }
  // This also keeps the organisation's last admin.
  if (before?.id === importer.id && role !== importer.role) {
    issues.push({ column: 'role', code: 'own_role', value: row.role });
  }
  const input = validateInput(userInputSchema, {
    displayName: label.name,
    email: row.email,
    role,
    // A blank cell keeps the stored value.
    siteIds: row.sites ? siteIds : before?.siteIds,
  });
  if (!input.isValid) {
    return planRefusal(label, [
      ...toImportIssues(input.fieldErrors, COLUMN_BY_FIELD, row),
      ...issues,
    ]);
  }
  if (issues.length > 0) {
    return planRefusal(label, issues);
  }

  const after = {
    id: randomUUID(),
    orgId: importer.orgId,
    acceptedAt: null,
    ...before,
    ...input.value,
  };
  return planWrite(label, { before, after }, user => ({
    name: user.displayName,
    role: user.role,
    sites: user.siteIds
      .map(id => lookups.siteLabels.get(id))
      .sort()
      .join('; '),
  }));
}

export function planUsers(
  rows: UserRow[],
  organisation: Organisation,
): RowPlan<User>[] {
  const lookups = createLookups(rows, organisation);
  return rows.map(row => planUser(row, lookups, organisation.importer));
}
