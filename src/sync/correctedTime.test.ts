import { addMinutes, MS_PER_MINUTE } from '@trivet/domain';
import { measureClockOffsetMs } from './correctedTime';

const SERVER_TIME = '2027-01-11T10:00:00.000Z';

it.each([
  ['a clock within the tolerance', 0, -5, -5, 0],
  ['a slow clock', 0, -20, -20, 20],
  ['a fast clock', 0, 20, 20, -20],
  ['a late response on a correct clock', 0, 0, 60, 0],
  ['a late response on a slow clock', 20, -20, 40, 20],
])(
  'measures %s',
  (_description, previousMins, requestMins, responseMins, expectedMins) => {
    expect(
      measureClockOffsetMs(previousMins * MS_PER_MINUTE, {
        requestTime: addMinutes(SERVER_TIME, requestMins),
        serverTime: SERVER_TIME,
        responseTime: addMinutes(SERVER_TIME, responseMins),
      }),
    ).toBe(expectedMins * MS_PER_MINUTE);
  },
);
