const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TEMPLATE_ITEMS = 100;
export const MAX_COOLING_READINGS = 100;
export const MAX_TIMES_PER_DAY = 48;
export const MAX_DURATION_MINS = 1440;
export const MAX_SITES_PER_REQUEST = 5000;
export const MAX_CLOSURE_PERIODS = 200;
/** Sites multiplied by periods. */
export const MAX_CLOSURES_PER_REQUEST = 20_000;
/** Days in a report or in a range that the app offers, including both ends. */
export const MAX_RANGE_DAYS = 400;
/** Target sites multiplied by the source site's schedules. */
export const MAX_SCHEDULES_PER_REQUEST = 20_000;
export const MAX_UPLOAD_RECORDS = 100;
export const MAX_REQUEST_BYTES = 4 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 5000;

/** Days of history, including today, that a device holds for each cached site. */
export const CACHED_DAY_COUNT = 28;
export const MAX_CACHED_SITES = 10;
