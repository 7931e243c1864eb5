import type { FieldErrorCode } from '@trivet/domain';

const LAST_ADMIN_MESSAGE =
  'You’re the only admin. Another admin must sign in before you can step down.';

/** Indexed by `ApiFailure.code`. */
export const errors = {
  unreachable: 'We can’t reach Trivet. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
  validation_failed: 'Some details need another look.',
  forbidden: 'You no longer have permission to do that.',
  not_found: 'We can’t find that any more.',
  edit_conflict:
    'Someone else has just changed this. Look it over, then try again.',
  record_voided: 'This record has been voided, so it can’t be changed.',
  email_unavailable: 'We couldn’t send the email. Try again in a minute.',
  rate_limited: 'Too many tries. Wait 15 minutes, then try again.',
  invalid_code:
    'That code is wrong or has expired. Check it, or send a new one.',
  last_admin: LAST_ADMIN_MESSAGE,
  no_deliverable_sites:
    'There’s nothing to send: all of this recipient’s sites are left out.',
  invitation_not_pending: 'They have already signed in, or been deactivated.',
  sso_not_configured:
    'Single sign-on isn’t set up for this address. Use an emailed code instead.',
  sso_needs_ephemeral_browser:
    'Google would leave you signed in for the next person on this device. Use an emailed code instead.',
  sso_provider_unavailable:
    'We can’t reach your organisation’s sign-in page. Use an emailed code instead.',
  sso_failed:
    'Single sign-on didn’t finish. Try again, or use an emailed code.',
  sso_not_invited:
    'That account doesn’t match an invitation for this address. Ask your admin, or use an emailed code.',
  account_deactivated:
    'This account has been switched off. Ask your admin if that’s a mistake.',
} as const;

export const fieldErrors = {
  required: 'Fill this in to continue.',
  invalid: 'That doesn’t look right.',
  invalid_characters:
    'This has a character we can’t save. Try typing it again.',
  invalid_email: 'Enter an email address, like sam@school.org.uk.',
  invalid_code: 'Enter the six digits from the email.',
  invalid_date: 'Choose a date.',
  invalid_time: 'Choose a time.',
  invalid_number: 'Enter a number, like 4.5.',
  invalid_photo: 'The photo can’t be read.',
  unknown_timezone: 'Choose a time zone from the list.',
  unknown_role: 'Use staff, manager or admin.',
  unknown_site: 'No site has this name or reference.',
  ambiguous_site:
    'More than one school has this name. Use references to tell them apart.',
  repeated_in_file: 'Another row in the file has the same one.',
  own_role: 'An import can’t change your own role.',
  name_too_long: 'Use 200 characters or fewer.',
  note_too_long: 'Use 2,000 characters or fewer.',
  photo_too_large: 'The photo is larger than 2 MB.',
  too_many: 'That’s too many. Remove some to continue.',
  out_of_range: 'That number is too high or too low.',
  duplicate: 'That’s already in use.',
  not_found: 'We can’t find that any more.',
  not_allowed: 'That isn’t allowed here.',
  last_admin: LAST_ADMIN_MESSAGE,
  invalid_url: 'Enter a web address, like https://login.school.org.uk.',
  invalid_domain: 'Enter the part after the @, like school.org.uk.',
  invalid_tenant_id: 'Paste the whole ID: 36 characters, with four dashes.',
  issuer_not_allowed:
    'Your Trivet server doesn’t accept this provider. Ask whoever runs it.',
  issuer_unreachable:
    'We couldn’t find a sign-in service with these details. Check them and try again.',
  temperature_out_of_range: 'Enter a temperature from −40 to 150 °C.',
  too_many_decimals: 'Use one decimal place, like 4.5.',
  duration_out_of_range: 'Enter up to 1,440 minutes (24 hours).',
  limit_required: 'Set a lowest or a highest temperature.',
  min_above_max: 'The lowest temperature can’t be above the highest.',
  target_above_stage: 'The final temperature can’t be above the first stage’s.',
  stage_after_max: 'The first stage can’t end after the final one.',
  items_required: 'Add at least one item.',
  times_required: 'Add at least one time.',
  weekdays_required: 'Choose at least one day.',
  one_weekday_required: 'Choose one day.',
  service_times_required:
    'Add this kitchen’s service times first, or choose set times.',
  service_times_in_use:
    'Keep at least one service. Some checks here are due at each service.',
  closing_before_opening: 'Closing must be later than opening.',
  sites_required: 'Choose at least one kitchen.',
  end_before_start: 'The last day can’t be before the first.',
  range_too_long: 'Choose 400 days or fewer.',
  unanswered: 'Answer every item.',
  all_not_applicable: 'At least one item needs a Pass or a Fail.',
  readings_out_of_order: 'Each reading must be later than the one before.',
  time_in_future: 'That time hasn’t happened yet.',
  corrective_action_required: 'Say what you did about it.',
  id_reused: 'A different version of this check is already saved.',
} as const satisfies Record<FieldErrorCode, string>;
