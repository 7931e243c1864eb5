import {
  addMinutes,
  buildAdhocInstance,
  evaluateTemperature,
  getLocalDate,
  type Outcome,
  RECHECK_DELAY_MINS,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { Check } from '../../src/checks/Check';
import { saveRecord } from '../../src/recording/saveRecord';
import {
  selectIsSiteCached,
  selectTemplateVersions,
} from '../../src/sync/cache/cacheSelectors';
import { selectTodayChecks } from '../../src/today/todaySelectors';
import type { Random } from '../random';
import type { SimulatedDevice } from './startSimulatedDevice';

const PHOTO_PROBABILITY = 0.04;

/** A record for which the app reported a successful save. */
export type SavedRecord = {
  id: string;
  userId: string;
  valueC: number;
  outcome: Outcome;
  hasPhoto: boolean;
};

type OpenCheck = Pick<Check, 'instance' | 'template'>;

function buildAdhocCheck(
  { site, getStore }: SimulatedDevice,
  now: string,
): OpenCheck {
  const [template = null] = selectTemplateVersions(
    getStore().getState(),
  ).toSorted((first, second) => second.version - first.version);
  const details = {
    id: randomUUID(),
    siteId: site.id,
    templateId: template?.templateId ?? null,
    templateVersion: template?.version ?? null,
    name: null,
    unitLabel: null,
    location: null,
    adhocReason: 'Spot check',
    dueAt: now,
  };
  return { instance: buildAdhocInstance(details, site.timezone), template };
}

async function saveRandomReading(
  { site, services, getStore }: SimulatedDevice,
  { instance, template }: OpenCheck,
  random: Random,
): Promise<Omit<SavedRecord, 'userId'>> {
  const id = randomUUID();
  const valueC = random.drawInteger(0, 60) / 10;
  const isFail =
    template !== null && evaluateTemperature(valueC, template) === 'fail';
  const photo =
    random.drawFraction() < PHOTO_PROBABILITY
      ? await services.camera.takePhoto()
      : null;
  const photoName = photo?.status === 'taken' ? photo.photoName : null;
  const correctiveAction = {
    action: 'Adjusted the thermostat',
    responsible: 'Sam Patel',
    recheckDueAt: addMinutes(
      services.clock.getCurrentTime(),
      RECHECK_DELAY_MINS,
    ),
  };

  const outcome = await getStore().dispatch(
    saveRecord({
      id,
      instance,
      template,
      timezone: site.timezone,
      valueC,
      photoName,
      correctiveAction: isFail ? correctiveAction : null,
    }),
  );
  return { id, valueC, outcome, hasPhoto: photoName !== null };
}

/** Records the first open checks on Today, so that devices conflict, and then ad-hoc ones. */
export async function saveRandomRecords(
  device: SimulatedDevice,
  recordCount: number,
  random: Random,
): Promise<SavedRecord[]> {
  const { site, services } = device;
  const state = device.getStore().getState();
  const { user, endReason } = state.session;
  if (!user) {
    throw new Error(`A device was signed out with endReason ${endReason}`);
  }
  if (!selectIsSiteCached(state, site.id)) {
    return [];
  }
  const now = services.clock.getCurrentTime().toISOString();
  const openChecks = selectTodayChecks(
    state,
    site.id,
    getLocalDate(now, site.timezone),
  ).filter(({ instance }) => instance.outcome === null);

  const records: SavedRecord[] = [];
  for (let index = 0; index < recordCount; index++) {
    const check = openChecks[index] ?? buildAdhocCheck(device, now);
    records.push({
      ...(await saveRandomReading(device, check, random)),
      userId: user.id,
    });
  }
  return records;
}
