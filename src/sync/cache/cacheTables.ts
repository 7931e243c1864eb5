import type {
  Alert,
  CheckInstance,
  CheckRecord,
  Organisation,
  Schedule,
  Site,
  SiteClosure,
  TeamMember,
  Template,
  TemplateVersion,
} from '@trivet/domain';

type RowByTable = {
  sites: Site;
  templates: Template;
  templateVersions: TemplateVersion;
  schedules: Schedule;
  siteClosures: SiteClosure;
  teamMembers: TeamMember;
  instances: CheckInstance;
  records: CheckRecord;
  alerts: Alert;
};

export type TableName = keyof RowByTable;
export type CacheRow = RowByTable[TableName];

/** Lists of rows, as a sync page holds them. */
export type CacheRows = { [Name in TableName]?: RowByTable[Name][] };

/** Rows indexed by `getRowId`. */
export type CacheTables = {
  [Name in TableName]: Record<string, RowByTable[Name]>;
};

/** Describes the pull that the cached rows are complete up to. */
export type CacheMetadata = {
  organisation: Organisation;
  /** Null requests a full snapshot. */
  cursor: string | null;
  /** The sites whose schedules, instances, records and alerts are cached. */
  siteIds: string[];
};

export const EMPTY_TABLES: CacheTables = {
  sites: {},
  templates: {},
  templateVersions: {},
  schedules: {},
  siteClosures: {},
  teamMembers: {},
  instances: {},
  records: {},
  alerts: {},
};

const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

export function getRowId(row: CacheRow): string {
  return 'id' in row ? row.id : `${row.templateId}:${row.version}`;
}

/** Flattens `pages` in order, so that a later version of a row comes last. */
export function listRows(
  pages: CacheRows[],
): { tableName: TableName; row: CacheRow }[] {
  return pages.flatMap(page =>
    TABLE_NAMES.flatMap(tableName =>
      (page[tableName] ?? []).map(row => ({ tableName, row })),
    ),
  );
}
