import moment from 'moment-timezone';

const DATE_PATTERNS = {
  weekday: 'ddd',
  weekdayAndDay: 'ddd D',
  month: 'MMM YYYY',
  short: 'D MMM',
  shortWithWeekday: 'ddd D MMM',
  shortWithYear: 'D MMM YYYY',
  longWeekdayAndDay: 'dddd D',
  long: 'dddd D MMMM',
  longWithYear: 'dddd D MMMM YYYY',
};

/** Formats a reading to one decimal place, without its unit: "−18.0". */
export function formatReading(valueC: number): string {
  return valueC.toFixed(1).replace('-', '−');
}

export function formatTemperature(valueC: number): string {
  return `${formatReading(valueC)} °C`;
}

/** Formats a limit without a trailing zero or its unit: "−18". */
export function formatLimit(limitC: number): string {
  return String(limitC).replace('-', '−');
}

/** Returns a dash for null, which is the percentage when nothing was due. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

export function formatDate(
  localDate: string,
  style: keyof typeof DATE_PATTERNS,
): string {
  return moment.utc(Date.parse(localDate)).format(DATE_PATTERNS[style]);
}

/** `isoWeekday` is 1 for Monday. */
export function formatWeekday(
  isoWeekday: number,
  style: 'short' | 'long',
): string {
  const dayIndex = isoWeekday % 7;
  return style === 'long'
    ? moment.weekdays(dayIndex)
    : moment.weekdaysShort(dayIndex);
}
