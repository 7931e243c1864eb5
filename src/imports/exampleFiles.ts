import { addDays, type ImportKind } from '@trivet/domain';

export type FileKind = ImportKind | 'closures';

const SITE_LINES = [
  'name,reference,timezone',
  'Oakfield Primary,900001,Europe/London',
  '"St Mary\'s, Northgate",900002,',
];

const USER_LINES = [
  'name,email,role,sites',
  'Sam Patel,sam@school.example,staff,Oakfield Primary',
  'Alex Reid,alex@school.example,manager,900001; 900002',
];

function listCalendarLines(today: string): string[] {
  const formatFutureDate = (dayCount: number) =>
    addDays(today, dayCount).replaceAll('-', '');
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Trivet//Example//EN',
    'BEGIN:VEVENT',
    'UID:half-term@school.example',
    `DTSTAMP:${formatFutureDate(0)}T000000Z`,
    'SUMMARY:Half term',
    `DTSTART;VALUE=DATE:${formatFutureDate(28)}`,
    `DTEND;VALUE=DATE:${formatFutureDate(35)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
}

export function buildExampleFile(
  kind: FileKind,
  today: string,
): { name: string; text: string } {
  const { name, lines } = {
    sites: { name: 'example-sites.csv', lines: SITE_LINES },
    users: { name: 'example-people.csv', lines: USER_LINES },
    closures: {
      name: 'example-term-dates.ics',
      lines: listCalendarLines(today),
    },
  }[kind];
  return { name, text: `${lines.join('\r\n')}\r\n` };
}
