import {
  getCoolingLimits,
  startInstance,
  type TemplateContent,
} from '@trivet/domain';
import type { CoolingDraft } from '../../src/cooling/coolingDraft';
import { EMPTY_DETAILS } from '../../src/recording/details/recordDetails';
import {
  buildCoolingReadings,
  buildInstance,
  buildTemplateVersion,
  buildUser,
  createId,
  DEFAULT_DUE_AT,
} from './builders';
import { createTestKitchen, type TestKitchen } from './factories';
import type { ServerControls } from './serverControls';

const COOLING_CONTENT = {
  ...getCoolingLimits({}),
  name: 'Cooling cooked food',
  type: 'cooling',
  category: 'cooking',
  correctiveOptions: ['Threw the food away'],
} satisfies Partial<TemplateContent>;

/** Creates a kitchen with a daily cooling check at 10:00: by default 21 °C in 90 minutes, then 5 °C in 240. */
export function createCoolingKitchen(
  server: ServerControls,
  overrides: Partial<TemplateContent> = {},
): Promise<TestKitchen> {
  return createTestKitchen(server, {
    template: { ...COOLING_CONTENT, ...overrides },
  });
}

/** A batch started at 10:00 from 75 °C. `valuesByMinute` gives its later readings. */
export function buildCoolingDraft(
  valuesByMinute: Record<number, number> = {},
): CoolingDraft {
  const { id: userId, displayName: userName } = buildUser();
  const [start, ...laterReadings] = buildCoolingReadings({
    0: 75,
    ...valuesByMinute,
  });
  return {
    recordId: createId(),
    instance: startInstance(buildInstance(), DEFAULT_DUE_AT, 240),
    template: buildTemplateVersion(COOLING_CONTENT),
    timezone: 'Europe/London',
    origin: {
      userId,
      userName,
      teamMemberId: null,
      teamMemberName: null,
      deviceTime: DEFAULT_DUE_AT,
      lastServerTime: null,
      clockOffsetMs: 0,
    },
    dish: 'Beef chilli',
    details: EMPTY_DETAILS,
    readings: [start, ...laterReadings],
    shiftMs: 0,
  };
}
