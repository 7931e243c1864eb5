import { z } from 'zod';
import { removeDuplicates } from '../collections';
import { type Schedule, weekdaysSchema } from '../schedules/schedule';
import { siteInputSchema } from '../sites/site';
import { reportCode } from '../validation/fieldErrors';
import { idSchema, timeSchema } from '../validation/fields';
import { type StarterKey, STARTERS, starterSelectionSchema } from './library';
import type { SuggestedTiming } from './starter';

export const MAX_UNIT_COUNT = 20;
const DAILY_GRACE_MINS = 60;
const PERIODIC_GRACE_MINS = 240;

const unitCountSchema = z.int().min(0).max(MAX_UNIT_COUNT);

export const kitchenProfileSchema = z
  .object({
    fridgeCount: unitCountSchema,
    freezerCount: unitCountSchema,
    weekdays: weekdaysSchema.refine(
      weekdays => weekdays.length > 0,
      reportCode('weekdays_required'),
    ),
    openingTime: timeSchema,
    mealServices: siteInputSchema.shape.mealServices
      .unwrap()
      .refine(services => services.length > 0, reportCode('times_required')),
    closingTime: timeSchema,
  })
  .refine(({ openingTime, closingTime }) => openingTime < closingTime, {
    ...reportCode('closing_before_opening'),
    path: ['closingTime'],
  });
export type KitchenProfile = z.output<typeof kitchenProfileSchema>;

export const kitchenSetupSchema = kitchenProfileSchema.safeExtend({
  siteId: idSchema,
  ...starterSelectionSchema.shape,
});
export type KitchenSetup = z.output<typeof kitchenSetupSchema>;
export type KitchenSetupResult = { createdCount: number };

type Timing = Pick<
  Schedule,
  'frequency' | 'times' | 'weekdays' | 'intervalWeeks' | 'graceMins'
>;
export type ProposedSchedule = Timing & Pick<Schedule, 'unitLabel'>;

function resolveTiming(
  timing: SuggestedTiming,
  { weekdays, openingTime, closingTime }: KitchenProfile,
): Timing {
  const atClosing: Timing = {
    frequency: 'weekdays',
    times: [closingTime],
    weekdays,
    intervalWeeks: 1,
    graceMins: DAILY_GRACE_MINS,
  };
  switch (timing) {
    case 'opening':
      return { ...atClosing, times: [openingTime] };
    case 'closing':
      return atClosing;
    case 'openingAndClosing':
      return { ...atClosing, times: [openingTime, closingTime] };
    case 'perService':
      return { ...atClosing, frequency: 'per_service', times: [] };
    case 'weekly':
    case 'fourWeekly':
      return {
        ...atClosing,
        frequency: 'weekly',
        weekdays: weekdays.slice(-1),
        intervalWeeks: timing === 'weekly' ? 1 : 4,
        graceMins: PERIODIC_GRACE_MINS,
      };
  }
}

/** Counts the existing units instead of matching their labels, because a kitchen renames them. */
function listMissingUnitLabels(
  unitName: string,
  unitCount: number,
  existingLabels: (string | null)[],
): string[] {
  const missingCount = unitCount - existingLabels.length;
  const unusedLabels = Array.from(
    { length: unitCount },
    (_, index) => `${unitName} ${index + 1}`,
  ).filter(label => !existingLabels.includes(label));
  return missingCount > 0 ? unusedLabels.slice(-missingCount) : [];
}

function listMissingLabels(
  key: StarterKey,
  profile: KitchenProfile,
  existingLabels: (string | null)[],
): (string | null)[] {
  switch (key) {
    case 'fridge':
      return listMissingUnitLabels(
        'Fridge',
        profile.fridgeCount,
        existingLabels,
      );
    case 'freezer':
      return listMissingUnitLabels(
        'Freezer',
        profile.freezerCount,
        existingLabels,
      );
    default:
      return existingLabels.length === 0 ? [null] : [];
  }
}

/** Returns the schedules of starter `key` that a kitchen lacks. `existingSchedules` are the site's schedules of that template. */
export function proposeSchedules(
  key: StarterKey,
  profile: KitchenProfile,
  existingSchedules: Pick<Schedule, 'unitLabel'>[],
): ProposedSchedule[] {
  const { timing } = STARTERS[key];
  if (timing === null) {
    return [];
  }
  const existingLabels = removeDuplicates(
    existingSchedules.map(({ unitLabel }) => unitLabel),
  );
  return listMissingLabels(key, profile, existingLabels).map(unitLabel => ({
    ...resolveTiming(timing, profile),
    unitLabel,
  }));
}
