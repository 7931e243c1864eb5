import { z } from 'zod';
import { removeDuplicates } from '../collections';
import { MAX_TIMES_PER_DAY } from '../limits';
import type { Site } from '../sites/site';
import { addFieldErrors, type FieldErrors } from '../validation/fieldErrors';
import {
  allowOmitted,
  buildListSchema,
  dateSchema,
  durationMinsSchema,
  idSchema,
  optionalNameSchema,
  timeSchema,
} from '../validation/fields';

export const FREQUENCIES = [
  'daily',
  'weekdays',
  'weekly',
  'per_service',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];
export const MAX_INTERVAL_WEEKS = 52;

export const weekdaysSchema = buildListSchema(
  z.int().min(1).max(7),
  ISO_WEEKDAYS.length,
).transform(weekdays => removeDuplicates(weekdays).sort());

const scheduleFieldsSchema = z.object({
  siteId: idSchema,
  templateId: idSchema,
  unitLabel: optionalNameSchema,
  frequency: z.enum(FREQUENCIES),
  times: buildListSchema(timeSchema, MAX_TIMES_PER_DAY)
    .transform(times => removeDuplicates(times).sort())
    .default([]),
  weekdays: weekdaysSchema.default([]),
  intervalWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS).default(1),
  /** Null means today at the site. */
  startDate: allowOmitted(dateSchema),
  graceMins: durationMinsSchema,
  runsWhenClosed: z.boolean().default(false),
  active: z.boolean().default(true),
});
export type ScheduleInput = z.output<typeof scheduleFieldsSchema>;

export type Schedule = Omit<ScheduleInput, 'startDate'> & {
  id: string;
  startDate: string;
  /** No instance is generated with an earlier deadline or an earlier local date. */
  effectiveFrom: string;
};

function findScheduleErrors({
  frequency,
  times,
  weekdays,
}: ScheduleInput): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (frequency !== 'per_service' && times.length === 0) {
    fieldErrors.times = 'times_required';
  }
  if (frequency === 'weekly' && weekdays.length !== 1) {
    fieldErrors.weekdays = 'one_weekday_required';
  } else if (frequency !== 'daily' && weekdays.length === 0) {
    fieldErrors.weekdays = 'weekdays_required';
  }
  return fieldErrors;
}

export const scheduleInputSchema = scheduleFieldsSchema.superRefine(
  (schedule, context) => addFieldErrors(context, findScheduleErrors(schedule)),
);

/** True for an active per-service schedule that would never be due at `site`. */
export function lacksServiceTimes(
  schedule: Pick<Schedule, 'frequency' | 'active'>,
  site: Pick<Site, 'mealServices'>,
): boolean {
  return (
    schedule.active &&
    schedule.frequency === 'per_service' &&
    site.mealServices.length === 0
  );
}
