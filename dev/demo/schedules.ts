import type { TemplateKey } from './templates';

export type SchedulePlan = {
  templateKey: TemplateKey;
  unitLabel?: string;
  /** Empty for a check that is due at each meal service. */
  times: string[];
  /** Makes the check weekly. */
  weekday?: number;
  /** At the primary kitchen, how long after seeding today's check is due. These fill Today's groups at any hour. */
  todayOffsetMins?: number;
};

export const GRACE_MINS = 60;

export const SCHEDULE_PLANS: SchedulePlan[] = [
  { templateKey: 'opening', times: ['07:30'], todayOffsetMins: -90 },
  {
    templateKey: 'fridge',
    unitLabel: 'Milk chiller',
    times: ['07:45'],
    todayOffsetMins: -75,
  },
  {
    templateKey: 'freezer',
    unitLabel: 'Upright freezer',
    times: ['07:45'],
    todayOffsetMins: -75,
  },
  {
    templateKey: 'freezer',
    unitLabel: 'Chest freezer',
    times: ['08:15'],
    todayOffsetMins: -15,
  },
  ...['Dairy fridge', 'Meat fridge', 'Salad fridge'].map<SchedulePlan>(
    unitLabel => ({
      templateKey: 'fridge',
      unitLabel,
      times: ['08:00', '14:00'],
      todayOffsetMins: 10,
    }),
  ),
  { templateKey: 'cooking', times: ['11:30'] },
  { templateKey: 'hotHolding', unitLabel: 'Hot counter', times: [] },
  { templateKey: 'dishwasher', times: ['13:30'], todayOffsetMins: 20 },
  { templateKey: 'cooling', times: ['11:45'], weekday: 2 },
  { templateKey: 'deepClean', times: ['14:30'], weekday: 5 },
  { templateKey: 'closing', times: ['15:00'], todayOffsetMins: 120 },
];

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;
const ROUNDING_MINS = 5;

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinutes(minutes: number): string {
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the times of `plan` with the nearest one moved to `todayOffsetMins` from `localTime`. */
export function getTodayTimes(plan: SchedulePlan, localTime: string): string[] {
  if (plan.todayOffsetMins === undefined) {
    return plan.times;
  }
  const exactMinutes = parseMinutes(localTime) + plan.todayOffsetMins;
  const roundedMinutes =
    Math.floor(exactMinutes / ROUNDING_MINS) * ROUNDING_MINS;
  const minutes = Math.min(Math.max(roundedMinutes, 0), LAST_MINUTE_OF_DAY);
  const todayTime = formatMinutes(minutes);

  // The morning's checks only move earlier, and closing only later.
  const candidateTimes = [...plan.times, todayTime].sort();
  if (plan.todayOffsetMins < -GRACE_MINS) {
    return candidateTimes.slice(0, 1);
  }
  if (plan.todayOffsetMins > GRACE_MINS) {
    return candidateTimes.slice(-1);
  }
  const getDistance = (time: string) => Math.abs(parseMinutes(time) - minutes);
  const [, ...otherTimes] = plan.times.toSorted(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return [todayTime, ...otherTimes];
}
