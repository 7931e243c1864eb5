import {
  buildCoolingReadings,
  DEFAULT_DUE_AT,
} from '../../../__tests__/support/builders';
import { addMinutes } from '../time/instants';
import { getCoolingLimits } from './cooling';
import {
  findNextReadingError,
  getCoolingProgress,
  listCoolingStages,
} from './coolingProgress';

it.each([
  [{}, 82, 'cooling', 21, 8],
  [{}, 90.9, 'cooling', 21, 0],
  [{ 45: 38 }, 91, 'overdue', 21, -1],
  [{ 80: 20 }, 91, 'cooling', 5, 149],
  [{ 80: 20 }, 241, 'overdue', 5, -1],
  [{ 90: 24 }, 90, 'failed', 21, 0],
  [{ 70: 4 }, 300, 'passed', 5, -60],
])(
  'reports readings %j at minute %d as %s against %d °C',
  (valuesByMinute, minute, status, limitC, remainingMins) => {
    const [start, ...laterReadings] = buildCoolingReadings({
      0: 75,
      ...valuesByMinute,
    });

    expect(
      getCoolingProgress(
        [start, ...laterReadings],
        getCoolingLimits({}),
        addMinutes(DEFAULT_DUE_AT, minute),
      ),
    ).toMatchObject({ status, currentStage: { limitC }, remainingMins });
  },
);

it('lists equal stages as one', () => {
  const limits = getCoolingLimits({
    coolingStageC: 8,
    coolingTargetC: 8,
    coolingMaxMins: 90,
  });

  expect(listCoolingStages(limits)).toEqual([{ limitC: 8, durationMins: 90 }]);
});

it.each([
  [0.5, 'readings_out_of_order'],
  [1, null],
  [30, null],
  [31, 'time_in_future'],
])(
  'validates a reading at minute %d, entered at minute 30, as %s',
  (minute, expectedCode) => {
    const [start] = buildCoolingReadings({ 0: 75 });
    const reading = { ...start, at: addMinutes(start.at, minute) };

    expect(
      findNextReadingError([start], reading, addMinutes(start.at, 30)),
    ).toBe(expectedCode);
  },
);
