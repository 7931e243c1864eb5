import {
  addMinutes,
  buildAdhocInstance,
  buildRecheckInstance,
  type CheckInstance,
  deriveAdhocId,
  findTemplateVersion,
  getCheckName,
  getIsoWeekday,
  type RecordUploadInput,
  type TemplateVersion,
  toInstant,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import { createRandom, type Random } from '../random';
import { PRIMARY_KITCHEN } from './kitchens';
import type { StoredKitchen } from './loadCaterer';
import { generateReadings } from './readings';

type Behaviour = 'pass' | 'fail' | 'late' | 'missed' | 'skipped' | 'conflict';

export type KitchenDay = StoredKitchen & {
  localDate: string;
  daysAgo: number;
  templateVersions: TemplateVersion[];
};

const INCIDENTS: Behaviour[] = ['missed', 'missed', 'missed', 'late', 'fail'];
const SKIP_RATE = 0.06;
const DELIVERY_WEEKDAYS = [1, 4];

/** The primary kitchen always has a recent example of each, keyed by days ago, check and time. */
const SCRIPTED_BEHAVIOURS: Record<string, Behaviour> = {
  '1 Dairy fridge 08:00': 'fail',
  '1 Dishwasher rinse 13:30': 'missed',
  '2 Meat fridge 14:00': 'conflict',
  '3 Salad fridge 14:00': 'conflict',
  '3 Closing clean 15:00': 'late',
  '4 Hot counter 12:15': 'skipped',
};

function generateBehaviour(
  { kitchen, daysAgo }: KitchenDay,
  checkLabel: string,
  template: TemplateVersion,
  random: Random,
): Behaviour {
  if (kitchen === PRIMARY_KITCHEN) {
    const behaviour =
      daysAgo === 0 ? 'pass' : SCRIPTED_BEHAVIOURS[`${daysAgo} ${checkLabel}`];
    if (behaviour) {
      return behaviour;
    }
  }
  if (
    template.category === 'hot_holding' &&
    random.drawFraction() < SKIP_RATE
  ) {
    return 'skipped';
  }
  const hasIncident = random.drawFraction() < kitchen.incidentRate;
  return (hasIncident && random.drawItem(INCIDENTS)) || 'pass';
}

function generateDeviceTime(
  { dueAt, graceMins, localTime }: CheckInstance,
  behaviour: Behaviour,
  random: Random,
): string {
  if (behaviour === 'late') {
    return addMinutes(dueAt, graceMins + random.drawInteger(5, 40));
  }
  // Just after midnight, an earlier time would fall on the previous date.
  return localTime < '00:10'
    ? dueAt
    : addMinutes(dueAt, -random.drawInteger(0, 9));
}

/** Plans what the kitchen records for `instance`: nothing, one record, or a record and its re-check or duplicate. */
export function planUploads(
  day: KitchenDay,
  instance: CheckInstance,
): RecordUploadInput[] {
  const template = findTemplateVersion(day.templateVersions, instance);
  if (!template) {
    return [];
  }
  const checkLabel = `${getCheckName(instance, template)} ${instance.localTime}`;
  const random = createRandom(
    `${day.kitchen.name} ${day.localDate} ${checkLabel}`,
  );

  const buildUpload = (
    target: CheckInstance,
    behaviour: Behaviour,
  ): RecordUploadInput => {
    const teamMember = random.drawItem([...day.team, undefined]);
    const deviceTime = generateDeviceTime(target, behaviour, random);
    const recorderName = (teamMember ?? day.cook).displayName;
    const readings =
      behaviour === 'skipped'
        ? { skipReason: 'Cold lunch today' }
        : generateReadings(
            {
              template,
              deviceTime,
              recorderName,
              isFail: behaviour === 'fail',
            },
            random,
          );
    return {
      ...readings,
      id: randomUUID(),
      instance: target,
      userId: day.cook.id,
      teamMemberId: teamMember?.id,
      deviceTime,
    };
  };

  const behaviour = generateBehaviour(day, checkLabel, template, random);
  if (behaviour === 'missed') {
    return [];
  }
  const upload = buildUpload(instance, behaviour);
  const dueAt = upload.correctiveAction?.recheckDueAt;
  if (dueAt) {
    const recheck = buildRecheckInstance(
      instance,
      { recordId: upload.id, dueAt },
      day.site.timezone,
    );
    return [upload, buildUpload(recheck, 'pass')];
  }
  return behaviour === 'conflict'
    ? [upload, buildUpload(instance, 'pass')]
    : [upload];
}

export function listDeliveries(
  { site, localDate }: KitchenDay,
  templateId: string | undefined,
): CheckInstance[] {
  if (!templateId || !DELIVERY_WEEKDAYS.includes(getIsoWeekday(localDate))) {
    return [];
  }
  const details = {
    id: deriveAdhocId('demo-delivery', site.id, localDate),
    siteId: site.id,
    templateId,
    templateVersion: 1,
    name: null,
    unitLabel: null,
    adhocReason: 'Delivery arrived',
    location: 'Back door',
    dueAt: toInstant(localDate, '09:20', site.timezone),
  };
  return [buildAdhocInstance(details, site.timezone)];
}
