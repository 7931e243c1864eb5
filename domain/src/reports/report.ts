import { z } from 'zod';
import type { DateRange } from '../time/dates';
import { findDateRangeErrors } from '../validation/dateRange';
import { addFieldErrors } from '../validation/fieldErrors';
import { dateSchema, idSchema } from '../validation/fields';

export const REPORT_FORMATS = ['pdf', 'summary', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const REPORT_FILE_TYPES = {
  pdf: { suffix: 'report.pdf', mimeType: 'application/pdf' },
  summary: { suffix: 'summary.pdf', mimeType: 'application/pdf' },
  csv: { suffix: 'records.csv', mimeType: 'text/csv' },
} as const;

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

/** Returns an ASCII name such as "Oakfield-Primary-2027-01-04-to-2027-01-10-report.pdf". */
export function getReportFileName(
  siteName: string,
  { from, to, format }: DateRange & { format: ReportFormat },
): string {
  const words = siteName
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, MAX_SLUG_LENGTH)
    .split(/[^A-Za-z0-9]+/)
    .filter(Boolean);
  return [...words, from, 'to', to, REPORT_FILE_TYPES[format].suffix].join('-');
}
