/** Each of `events` is the property lines of one VEVENT. */
export function buildCalendar(...events: string[][]): Buffer {
  const lines = events.flatMap(properties => [
    'BEGIN:VEVENT',
    ...properties,
    'END:VEVENT',
  ]);
  return Buffer.from(
    ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join('\r\n'),
  );
}
