import type { z } from 'zod';

/** The app has a translation for each code. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'invalid_characters',
  'invalid_email',
  'invalid_code',
  'invalid_date',
  'invalid_time',
  'invalid_number',
  'invalid_photo',
  'unknown_timezone',
  'unknown_role',
  'unknown_site',
  'ambiguous_site',
  'repeated_in_file',
  'own_role',
  'name_too_long',
  'note_too_long',
  'photo_too_large',
  'too_many',
  'out_of_range',
  'duplicate',
  'not_found',
  'not_allowed',
  'last_admin',
  'invalid_url',
  'invalid_domain',
  'invalid_tenant_id',
  'issuer_not_allowed',
  'issuer_unreachable',
  'temperature_out_of_range',
  'too_many_decimals',
  'duration_out_of_range',
  'limit_required',
  'min_above_max',
  'target_above_stage',
  'stage_after_max',
  'items_required',
  'times_required',
  'weekdays_required',
  'one_weekday_required',
  'service_times_required',
  'service_times_in_use',
  'closing_before_opening',
  'sites_required',
  'end_before_start',
  'range_too_long',
  'unanswered',
  'all_not_applicable',
  'readings_out_of_order',
  'time_in_future',
  'corrective_action_required',
  'id_reused',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Maps a dotted field path, such as `correctiveAction.action`, to its error. */
export type FieldErrors = Record<string, FieldErrorCode>;

export function isFieldErrorCode(value: unknown): value is FieldErrorCode {
  return FIELD_ERROR_CODES.some(code => code === value);
}

/** Type-checks the code that a zod check reports. */
export function reportCode(error: FieldErrorCode) {
  return { error };
}

export function addFieldErrors(
  context: z.RefinementCtx,
  fieldErrors: FieldErrors,
): void {
  for (const [path, message] of Object.entries(fieldErrors)) {
    context.addIssue({ code: 'custom', path: path.split('.'), message });
  }
}
