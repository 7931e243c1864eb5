import {
  type ImportIssue,
  type ImportRow,
  listTimezones,
  type Site,
  siteInputSchema,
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
import { cleanReference, createSiteIndex, type SiteIndex } from './siteIndex';
import { cleanText, createTextIndex, getMatchKey } from './text';

type Column = 'name' | 'reference' | 'timezone' | 'status';
type SiteRow = CsvRow<Column>;

/** The `establishment` and `urn` headings are those of the Department for Education's schools register. */
export const SITE_IMPORT_COLUMNS: ColumnDefinition<Column>[] = [
  {
    column: 'name',
    headings: [
      'name',
      'establishmentname',
      'sitename',
      'schoolname',
      'site',
      'school',
    ],
    isRequired: true,
  },
  {
    column: 'reference',
    headings: ['reference', 'urn', 'ref', 'sitereference', 'schoolreference'],
    isRequired: false,
  },
  { column: 'timezone', headings: ['timezone'], isRequired: false },
  {
    column: 'status',
    headings: ['establishmentstatusname', 'establishmentstatus'],
    isRequired: false,
  },
];

const COLUMN_BY_FIELD = {
  name: 'name',
  externalId: 'reference',
  timezone: 'timezone',
} as const;

const findTimezones = createTextIndex(listTimezones(), timezone => timezone);

type Lookups = {
  sites: SiteIndex;
  findRowsByName: (name: string) => SiteRow[];
  findRowsByReference: (reference: string) => SiteRow[];
};

type Match = { site?: Site; issue?: ImportIssue };

function getSkipReason(row: SiteRow): ImportRow['skipReason'] {
  if (/^(grand )?totals?:?$/.test(getMatchKey(row.name))) {
    return 'total_row';
  }
  return getMatchKey(row.status) === 'closed' ? 'closed_school' : null;
}

function refuseMatch(
  row: SiteRow,
  column: 'name' | 'reference',
  code: ImportIssue['code'],
): Match {
  return { issue: { column, code, value: row[column] } };
}

/** A new reference goes to the stored site of the same name that has none. */
function matchByReference(
  row: SiteRow,
  { sites, findRowsByName, findRowsByReference }: Lookups,
): Match {
  if (findRowsByReference(row.reference).length > 1) {
    return refuseMatch(row, 'reference', 'repeated_in_file');
  }
  const [site] = sites.findByReference(row.reference);
  const candidates = sites
    .findByName(row.name)
    .filter(({ externalId }) => externalId === null);
  if (site || candidates.length === 0) {
    return { site };
  }
  const hasCompetingRow = findRowsByName(row.name).some(
    other =>
      other !== row && sites.findByReference(other.reference).length === 0,
  );
  return candidates.length > 1 || hasCompetingRow
    ? refuseMatch(row, 'name', 'ambiguous_site')
    : { site: candidates[0] };
}

function matchByName(
  row: SiteRow,
  { sites, findRowsByName, findRowsByReference }: Lookups,
): Match {
  const [site, ...otherSites] = sites.findByName(row.name);
  const hasCompetingRow =
    findRowsByName(row.name).length > 1 ||
    findRowsByReference(site?.externalId ?? '').length > 0;
  return otherSites.length > 0 || hasCompetingRow
    ? refuseMatch(row, 'name', 'ambiguous_site')
    : { site };
}

function toCells({ name, externalId, timezone }: Site) {
  return { name, reference: externalId ?? '', timezone };
}

function planSite(
  row: SiteRow,
  lookups: Lookups,
  orgId: string,
): RowPlan<Site> {
  const label = {
    rowNumber: row.rowNumber,
    name: cleanText(row.name),
    identifier: row.reference,
  };
  const skipReason = getSkipReason(row);
  if (skipReason) {
    return planSkip(label, skipReason);
  }
  const { site: before, issue } = row.reference
    ? matchByReference(row, lookups)
    : matchByName(row, lookups);
  if (issue) {
    return planRefusal(label, [issue]);
  }
  if (before?.active === false) {
    return planSkip(label, 'deactivated');
  }

  // A blank cell keeps the stored value.
  const input = validateInput(siteInputSchema, {
    ...before,
    name: label.name,
    externalId: before?.externalId ?? row.reference,
    timezone:
      findTimezones(row.timezone)[0] ?? (row.timezone || before?.timezone),
  });
  if (!input.isValid) {
    return planRefusal(
      label,
      toImportIssues(input.fieldErrors, COLUMN_BY_FIELD, row),
    );
  }
  const after = { ...input.value, id: before?.id ?? randomUUID(), orgId };
  return planWrite(label, { before, after }, toCells);
}

export function planSites(
  fileRows: SiteRow[],
  storedSites: Site[],
  orgId: string,
): RowPlan<Site>[] {
  const rows = fileRows.map(row => ({
    ...row,
    reference: cleanReference(row.reference),
  }));
  const openRows = rows.filter(row => !getSkipReason(row));
  const lookups = {
    sites: createSiteIndex(storedSites),
    findRowsByName: createTextIndex(openRows, row => row.name),
    findRowsByReference: createTextIndex(openRows, row => row.reference),
  };
  return rows.map(row => planSite(row, lookups, orgId));
}
