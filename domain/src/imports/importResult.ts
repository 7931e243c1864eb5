import type { FieldErrorCode } from '../validation/fieldErrors';

export type ImportKind = 'sites' | 'users';

export type ImportColumn =
  'name' | 'reference' | 'timezone' | 'email' | 'role' | 'sites';

/** In the order that a preview lists them. */
export const IMPORT_ROW_STATUSES = [
  'refused',
  'created',
  'updated',
  'skipped',
  'unchanged',
] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

export type ImportIssue = {
  column: ImportColumn;
  code: FieldErrorCode;
  /** The text at fault, as the file has it. */
  value: string;
};

export type ImportChange = {
  column: ImportColumn;
  before: string;
  after: string;
};

export type ImportRow = {
  /** As a spreadsheet numbers it, counting any title, header and blank rows. */
  rowNumber: number;
  status: ImportRowStatus;
  name: string;
  /** A site's reference or a user's email address. */
  identifier: string;
  issues: ImportIssue[];
  changes: ImportChange[];
  skipReason: 'closed_school' | 'total_row' | 'deactivated' | null;
};

export type ImportResult = Record<`${ImportRowStatus}Count`, number> & {
  rows: ImportRow[];
};
