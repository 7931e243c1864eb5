import { z } from 'zod';
import type { Page } from '../http';
import type { InstanceWithStatus } from '../instances/status';
import type { InstanceCategory, Totals } from '../instances/totals';
import type { CheckRecord } from '../records/record';
import type { DateRange } from '../time/dates';
import { dateSchema, idSchema } from '../validation/fields';

export const HISTORY_STATUSES = [
  'completed',
  'missed',
  'late',
  'overdue',
  'open',
  'skipped',
  'adhoc',
  'failed',
  'upcoming',
  'due',
  'not_open',
] as const;
export type HistoryStatus = (typeof HISTORY_STATUSES)[number];

/** The categories that the total of the same name counts. */
export const CATEGORIES_BY_STATUS = {
  completed: ['completed'],
  missed: ['missed', 'late'],
  late: ['late'],
  overdue: ['overdue'],
  open: ['open'],
  skipped: ['skipped'],
  adhoc: ['adhoc'],
} satisfies { [Status in HistoryStatus]?: InstanceCategory[] };

export const historyQuerySchema = z.object({
  siteId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  status: z.enum(HISTORY_STATUSES).optional(),
  templateId: idSchema.optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type HistoryFilter = HistoryQuery & DateRange;

export type HistoryItem = InstanceWithStatus & { records: CheckRecord[] };

export type DailyTotals = Totals & { localDate: string };

/** `status` filters only `items`, so that a screen can show every total beside a filtered list. */
export type HistoryResult = {
  totals: Totals;
  /** In date order, for the dates that have an instance. */
  dailyTotals: DailyTotals[];
  /** Newest first. */
  items: HistoryItem[];
};

export type HistoryPage = HistoryResult & Page<HistoryItem>;
