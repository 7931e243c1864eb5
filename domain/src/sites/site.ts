import { z } from 'zod';
import { MAX_TIMES_PER_DAY } from '../limits';
import { DEFAULT_TIMEZONE } from '../time/timezones';
import {
  buildListSchema,
  nameSchema,
  optionalNameSchema,
  timeSchema,
  timezoneSchema,
} from '../validation/fields';

const mealServiceSchema = z.object({ name: nameSchema, time: timeSchema });
export type MealService = z.output<typeof mealServiceSchema>;

export const siteInputSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema.default(DEFAULT_TIMEZONE),
  externalId: optionalNameSchema,
  mealServices: buildListSchema(mealServiceSchema, MAX_TIMES_PER_DAY).default(
    [],
  ),
  active: z.boolean().default(true),
});
export type SiteInput = z.output<typeof siteInputSchema>;

export type Site = SiteInput & { id: string; orgId: string };
