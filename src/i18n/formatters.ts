import {
  countDaysBetween,
  formatDate,
  formatLimit,
  getLocalDate,
  getLocalTime,
  type Instant,
  type TemperatureLimits,
} from '@trivet/domain';
import { t } from 'i18next';

type OptionalText = string | null | undefined | false;

const MAX_LISTED_NAMES = 2;

const nameCollator = new Intl.Collator('en-GB', { numeric: true });

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Joins the parts of an accessibility label. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the parts of a subtitle: "Temperature · 10:00". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "Oakfield, Riverside and 12 more". */
export function summariseNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const count = names.length - MAX_LISTED_NAMES;
  return count > 0
    ? t('common.andMore', { names: listedNames, count })
    : listedNames;
}

/** Returns a phrase such as "between 0 and 5 °C". A template has at least one limit. */
export function describeLimits({ minC, maxC }: TemperatureLimits): string {
  const min = minC === null ? '' : formatLimit(minC);
  const max = maxC === null ? '' : formatLimit(maxC);
  if (min && max) {
    return t('checks.limits.between', { min, max });
  }
  return max
    ? t('checks.limits.atMost', { max })
    : t('checks.limits.atLeast', { min });
}

/** Returns "today 07:42", "yesterday 14:05" or "11 Jan, 14:12". */
export function formatRecentTime(
  instant: Instant,
  now: Instant,
  timezone: string,
): string {
  const date = getLocalDate(instant, timezone);
  const time = getLocalTime(instant, timezone);
  switch (countDaysBetween(date, getLocalDate(now, timezone))) {
    case 0:
      return t('checks.todayAt', { time });
    case 1:
      return t('checks.yesterdayAt', { time });
    default:
      return `${formatDate(date, 'short')}, ${time}`;
  }
}
