import { z } from 'zod';
import type { DateRange } from '../time/dates';
import { findDateRangeErrors } from '../validation/dateRange';
import { addFieldErrors } from '../validation/fieldErrors';
import { dateSchema, idSchema } from '../validation/fields';

export const REPORT_FORMATS = ['pdf', 'summary', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

const FILE_SUFFIXES: Record<ReportFormat, string> = {
  pdf: 'report.pdf',
  summary: 'summary.pdf',
  csv: 'records.csv',
};
const MAX_SLUG_LENGTH = 60;

export const reportQuerySchema = z
  .object({
    siteId: idSchema,
    from: dateSchema,
    to: dateSchema,
    format: z.enum(REPORT_FORMATS).default('pdf'),
  })
  .superRefine((range, context) =>
    addFieldErrors(context, findDateRangeErrors(range)),
  );
export type ReportQuery = z.output<typeof reportQuerySchema>;

type ReportContents = DateRange & { format: ReportFormat };

/** Returns an ASCII name such as "Oakfield-Primary-2027-01-04-to-2027-01-10-report.pdf". */
export function getReportFileName(
  siteName: string,
  { from, to, format }: ReportContents,
): string {
  const words = siteName
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, MAX_SLUG_LENGTH)
    .split(/[^A-Za-z0-9]+/)
    .filter(Boolean);
  return [...words, from, 'to', to, FILE_SUFFIXES[format]].join('-');
}

/** Returns null for a name that `getReportFileName` did not produce. */
export function parseReportFileName(fileName: string): ReportContents | null {
  const [, from, to, suffix] =
    /([\d-]{10})-to-([\d-]{10})-([a-z.]+)$/.exec(fileName) ?? [];
  const format = REPORT_FORMATS.find(
    candidate => FILE_SUFFIXES[candidate] === suffix,
  );
  return from && to && format ? { from, to, format } : null;
}
