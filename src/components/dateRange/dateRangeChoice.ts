import {
  addDays,
  addMonths,
  type DateRange,
  formatDate,
  getPreviousWeek,
  getTrailingRange,
} from '@trivet/domain';
import { t } from 'i18next';
import type { dateRange } from '../../i18n/en';

export const DATE_RANGE_PRESETS = [
  'today',
  'last7Days',
  'lastWeek',
  'last28Days',
  'last90Days',
] as const;
export type DateRangePreset = keyof typeof dateRange.presets;

/** A preset follows the calendar, so it stays right on a tablet that is left open overnight. */
export type DateRangeChoice = DateRangePreset | DateRange;

export function resolveDateRange(
  choice: DateRangeChoice,
  today: string,
): DateRange {
  switch (choice) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return getTrailingRange(today, 7);
    case 'lastWeek':
      return getPreviousWeek(today);
    case 'last28Days':
    case 'last4Weeks':
      return getTrailingRange(today, 28);
    case 'last90Days':
      return getTrailingRange(today, 90);
    case 'last3Months':
      return { from: addDays(addMonths(today, -3), 1), to: today };
    case 'last12Months':
      return { from: addDays(addMonths(today, -12), 1), to: today };
    default:
      return choice;
  }
}

/** Returns the preset that equals `range`, or `range` itself. */
export function toDateRangeChoice(
  range: DateRange,
  today: string,
  presets: readonly DateRangePreset[] = DATE_RANGE_PRESETS,
): DateRangeChoice {
  const matchingPreset = presets.find(preset => {
    const { from, to } = resolveDateRange(preset, today);
    return from === range.from && to === range.to;
  });
  return matchingPreset ?? range;
}

/** Returns "4 Jan to 10 Jan", with years when either date is outside the current one. */
export function describeDateRange(
  { from, to }: DateRange,
  today: string,
): string {
  const year = today.slice(0, 4);
  const style =
    from.startsWith(year) && to.startsWith(year) ? 'short' : 'shortWithYear';
  return from === to
    ? formatDate(from, style)
    : t('dateRange.fromTo', {
        from: formatDate(from, style),
        to: formatDate(to, style),
      });
}

export function describeDateRangeChoice(
  choice: DateRangeChoice,
  today: string,
): string {
  return typeof choice === 'string'
    ? t(`dateRange.presets.${choice}`)
    : describeDateRange(choice, today);
}
