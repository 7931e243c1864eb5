import type {
  FieldErrors,
  ImportChange,
  ImportColumn,
  ImportIssue,
  ImportResult,
  ImportRow,
  ImportRowStatus,
} from '@trivet/domain';
import { HttpError } from '../http/errors';

const MAX_ISSUES_IN_MESSAGE = 10;

export type EntityWrite<Entity> = { before?: Entity; after: Entity };

/** What importing one row would do. */
export type RowPlan<Entity> = { row: ImportRow; write?: EntityWrite<Entity> };

export type RowLabel = Pick<ImportRow, 'rowNumber' | 'name' | 'identifier'>;

/** An entity as the cells of a file would show it. */
type CellValues = Partial<Record<ImportColumn, string>>;

function buildRow(
  label: RowLabel,
  status: ImportRowStatus,
  details: Partial<ImportRow> = {},
): ImportRow {
  return {
    ...label,
    status,
    issues: [],
    changes: [],
    skipReason: null,
    ...details,
  };
}

export function planRefusal(
  label: RowLabel,
  issues: ImportIssue[],
): RowPlan<never> {
  return { row: buildRow(label, 'refused', { issues }) };
}

export function planSkip(
  label: RowLabel,
  skipReason: ImportRow['skipReason'],
): RowPlan<never> {
  return { row: buildRow(label, 'skipped', { skipReason }) };
}

function listChanges(before: CellValues, after: CellValues): ImportChange[] {
  return (Object.keys(after) as ImportColumn[])
    .map(column => ({
      column,
      before: before[column] ?? '',
      after: after[column] ?? '',
    }))
    .filter(change => change.before !== change.after);
}

export function planWrite<Entity>(
  label: RowLabel,
  write: EntityWrite<Entity>,
  toCells: (entity: Entity) => CellValues,
): RowPlan<Entity> {
  if (!write.before) {
    return {
      row: buildRow(label, 'created', {
        changes: listChanges({}, toCells(write.after)),
      }),
      write,
    };
  }
  const changes = listChanges(toCells(write.before), toCells(write.after));
  return changes.length === 0
    ? { row: buildRow(label, 'unchanged') }
    : { row: buildRow(label, 'updated', { changes }), write };
}

/** Converts an input schema's errors to issues in the columns that its fields came from. */
export function toImportIssues(
  fieldErrors: FieldErrors,
  columnByField: Record<string, ImportColumn>,
  cells: CellValues,
): ImportIssue[] {
  return Object.entries(fieldErrors).map(([field, code]) => {
    const column = columnByField[field] ?? 'name';
    return { column, code, value: cells[column] ?? '' };
  });
}

export function listWrites<Entity>(
  plans: RowPlan<Entity>[],
): EntityWrite<Entity>[] {
  return plans.flatMap(plan => plan.write ?? []);
}

function createRefusalError(result: ImportResult): HttpError {
  const issues = result.rows.flatMap(row =>
    row.issues.map(issue => ({ ...issue, rowNumber: row.rowNumber })),
  );
  const fieldErrors = Object.fromEntries(
    issues.map(({ rowNumber, column, code }) => [
      `rows.${rowNumber}.${column}`,
      code,
    ]),
  );
  const message = issues
    .slice(0, MAX_ISSUES_IN_MESSAGE)
    .map(
      ({ rowNumber, column, code }) =>
        `Row ${rowNumber}, column ${column}: ${code}`,
    )
    .join('; ');
  return new HttpError(422, 'import_refused', message, { fieldErrors, result });
}

/** Throws a 422 that holds the result when any row is refused. */
export function summarisePlans(plans: RowPlan<unknown>[]): ImportResult {
  const rows = plans.map(plan => plan.row);
  const countRows = (status: ImportRowStatus) =>
    rows.filter(row => row.status === status).length;
  const result = {
    createdCount: countRows('created'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    skippedCount: countRows('skipped'),
    refusedCount: countRows('refused'),
    rows,
  };
  if (result.refusedCount > 0) {
    throw createRefusalError(result);
  }
  return result;
}
