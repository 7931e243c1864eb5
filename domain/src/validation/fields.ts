import { z } from 'zod';
import { removeDuplicates } from '../collections';
import {
  MAX_DURATION_MINS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SITES_PER_REQUEST,
} from '../limits';
import { isKnownTimezone } from '../time/timezones';
import { type FieldErrorCode, reportCode } from './fieldErrors';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/u;
/** Years 1900 to 2999, which includes a device clock that has reset to 1970. */
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const MAX_EMAIL_LENGTH = 254;

function buildTextSchema(maxLength: number, tooLongCode: FieldErrorCode) {
  return z
    .string()
    .trim()
    .max(maxLength, reportCode(tooLongCode))
    .refine(
      text => !UNSTORABLE_CHARACTERS.test(text),
      reportCode('invalid_characters'),
    );
}

/** Reads an omitted, null or blank value as null. */
function allowBlank(schema: z.ZodString) {
  return schema.nullish().transform(text => text || null);
}

/** Reads an omitted value as null. */
export function allowOmitted<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().transform(value => value ?? null);
}

/** Checks the length before the elements, so that an oversized list is refused without being read. */
export function buildListSchema<Schema extends z.ZodType>(
  elementSchema: Schema,
  maxLength: number,
) {
  return z
    .array(z.custom<z.input<Schema>>())
    .max(maxLength)
    .pipe(z.array(elementSchema));
}

const shortTextSchema = buildTextSchema(MAX_NAME_LENGTH, 'name_too_long');
const longTextSchema = buildTextSchema(MAX_NOTE_LENGTH, 'note_too_long');

export const nameSchema = shortTextSchema.min(1, reportCode('required'));
export const optionalNameSchema = allowBlank(shortTextSchema);
export const noteSchema = longTextSchema.min(1, reportCode('required'));
export const optionalNoteSchema = allowBlank(longTextSchema);

export const idSchema = z.guid().toLowerCase();
export const siteIdsSchema = buildListSchema(
  idSchema,
  MAX_SITES_PER_REQUEST,
).transform(removeDuplicates);
export const requiredSiteIdsSchema = siteIdsSchema.refine(
  siteIds => siteIds.length > 0,
  reportCode('sites_required'),
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, reportCode('required'))
  .max(MAX_EMAIL_LENGTH, reportCode('invalid_email'))
  .pipe(z.email(reportCode('invalid_email')));

export const dateSchema = z.iso
  .date(reportCode('invalid_date'))
  .regex(SUPPORTED_YEAR, reportCode('invalid_date'));

export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, reportCode('invalid_time'));

/** Normalises to UTC with milliseconds, so that equal instants are equal strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR, reportCode('invalid_date'))
  .transform(instant => new Date(instant).toISOString());

export const timezoneSchema = z
  .string()
  .refine(isKnownTimezone, reportCode('unknown_timezone'));

export const durationMinsSchema = z
  .int()
  .min(0, reportCode('duration_out_of_range'))
  .max(MAX_DURATION_MINS, reportCode('duration_out_of_range'));
