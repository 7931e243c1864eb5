export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;

/** A Date, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
}

export function compareInstants(first: Instant, second: Instant): number {
  return toEpochMs(first) - toEpochMs(second);
}

export function isAfter(instant: Instant, reference: Instant): boolean {
  return compareInstants(instant, reference) > 0;
}

export function addMinutes(instant: Instant, minutes: number): string {
  return new Date(toEpochMs(instant) + minutes * MS_PER_MINUTE).toISOString();
}

/** Drops the seconds of both instants first, so the result matches the HH:mm times on screen. */
export function countWholeMinutes(start: Instant, end: Instant): number {
  return (
    Math.floor(toEpochMs(end) / MS_PER_MINUTE) -
    Math.floor(toEpochMs(start) / MS_PER_MINUTE)
  );
}
