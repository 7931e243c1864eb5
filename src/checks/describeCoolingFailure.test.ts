import { getCoolingLimits } from '@trivet/domain';
import { buildCoolingReadings } from '../../__tests__/support/builders';
import '../i18n';
import { describeCoolingFailure } from './describeCoolingFailure';

const STAGE_TITLE = 'Didn’t reach 21 °C within 90 minutes';
const TARGET_TITLE = 'Didn’t reach 5 °C within 4 hours';

function describeReadings(valuesByMinute: Record<number, number>) {
  return describeCoolingFailure(
    buildCoolingReadings({ 0: 75, ...valuesByMinute }),
    getCoolingLimits({}),
  );
}

it.each([
  [{}, STAGE_TITLE, 'No reading was taken after the start.'],
  [{ 90: 24 }, STAGE_TITLE, 'It was 24.0 °C after 90 minutes.'],
  [{ 91: 20, 180: 4 }, STAGE_TITLE, 'It was 20.0 °C after 91 minutes.'],
  [{ 80: 20 }, TARGET_TITLE, 'It was 20.0 °C after 80 minutes.'],
  [{ 90: 21, 241: 5 }, TARGET_TITLE, 'It was 5.0 °C after 241 minutes.'],
  [
    { 30: 50, 60: 20, 90: 24, 180: 4 },
    'Warmed up above 21 °C again',
    'It was 24.0 °C after 90 minutes.',
  ],
])('describes %j as "%s"', (valuesByMinute, title, message) => {
  expect(describeReadings(valuesByMinute)).toEqual({ title, message });
});

it('returns null for a pass', () => {
  expect(describeReadings({ 70: 4 })).toBeNull();
});
