import { types } from 'pg';

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) ([\d:]{8})\.?(\d{0,3})\d*\+00$/;

const parseDate: (text: string) => Date = types.getTypeParser(
  types.builtins.TIMESTAMPTZ,
);

/** Converts a timestamptz to the format of `toISOString`. A report reads thousands, so one in UTC constructs no Date. */
export function parseInstant(text: string): string {
  const [, date, time, milliseconds = ''] = UTC_TIMESTAMP.exec(text) ?? [];
  return date
    ? `${date}T${time}.${milliseconds.padEnd(3, '0')}Z`
    : parseDate(text).toISOString();
}
