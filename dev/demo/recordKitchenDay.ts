import {
  type CheckInstance,
  compareInstants,
  groupBy,
  isAfter,
  isPastDeadline,
  type RecordUploadInput,
} from '@trivet/domain';
import type { UserContext } from '../../server/src/context';
import { INSTANCE_COLUMNS } from '../../server/src/database/columns';
import { selectInScope } from '../../server/src/database/scope';
import { startCooling } from '../../server/src/records/startCooling';
import { uploadRecords } from '../../server/src/records/upload/uploadRecords';
import { attachFailPhoto } from './failPhotos';
import { freezeClock } from './freezeClock';
import { PRIMARY_KITCHEN, type Kitchen } from './kitchens';
import type { Caterer } from './loadCaterer';
import { type KitchenDay, listDeliveries, planUploads } from './planUploads';
import { GRACE_MINS } from './schedules';

/** The primary kitchen's older days and the other kitchens' go in one request each, which keeps seeding quick. */
const HOURLY_UPLOAD_DAY_COUNT = 14;
const PHOTO_DAY_COUNT = 7;

export function getDeviceId({ externalId }: Kitchen): string {
  return `demo-tablet-${externalId}`;
}

/** Leaves out schedules that were added in the app, and the checks that the demo cook can still do on time. */
function isSimulated(
  instance: CheckInstance,
  day: KitchenDay,
  now: Date,
): boolean {
  const plan = day.schedules.find(({ id }) => id === instance.scheduleId)?.plan;
  const isReservedForCook =
    day.kitchen === PRIMARY_KITCHEN &&
    plan?.todayOffsetMins !== undefined &&
    plan.todayOffsetMins > -GRACE_MINS &&
    !isPastDeadline(instance, now);
  return plan !== undefined && !isReservedForCook;
}

async function listInstancesToRecord(
  context: UserContext,
  caterer: Caterer,
  day: KitchenDay,
): Promise<CheckInstance[]> {
  const { database, user, clock } = context;
  const now = clock.getCurrentTime();
  const storedInstances = await selectInScope(database, user, 'instances')
    .select(INSTANCE_COLUMNS)
    .where('siteId', '=', day.site.id)
    .where('localDate', '=', day.localDate)
    .execute();

  const openInstances = storedInstances.filter(
    instance =>
      instance.outcome === null &&
      instance.cancelledAt === null &&
      isSimulated(instance, day, now),
  );
  if (openInstances.length === 0) {
    return [];
  }
  const deliveries = listDeliveries(
    day,
    caterer.findTemplateId('delivery'),
  ).filter(delivery => !storedInstances.some(({ id }) => id === delivery.id));
  return [...openInstances, ...deliveries].filter(
    ({ dueAt }) => !isAfter(dueAt, now),
  );
}

function getSavedAt({
  coolingReadings,
  deviceTime,
}: RecordUploadInput): string {
  return coolingReadings?.at(-1)?.at ?? deviceTime;
}

/** Records one kitchen's checks of one date, up to the current time. */
export async function recordKitchenDay(
  caterer: Caterer,
  day: KitchenDay,
): Promise<void> {
  const context = { ...caterer.adminContext, user: day.cook };
  const now = context.clock.getCurrentTime();
  const instances = await listInstancesToRecord(context, caterer, day);
  const uploads = instances
    .flatMap(instance => planUploads(day, instance))
    .sort((first, second) =>
      compareInstants(getSavedAt(first), getSavedAt(second)),
    );
  const isSaved = (upload: RecordUploadInput) =>
    !isAfter(getSavedAt(upload), now);

  const requests = groupBy(uploads.filter(isSaved), upload =>
    day.kitchen === PRIMARY_KITCHEN && day.daysAgo < HOURLY_UPLOAD_DAY_COUNT
      ? new Date(getSavedAt(upload)).getUTCHours()
      : 0,
  );
  for (const records of requests.values()) {
    const sentAt = records.map(getSavedAt).at(-1) ?? now.toISOString();
    await uploadRecords(freezeClock(context, sentAt), {
      deviceId: getDeviceId(day.kitchen),
      sentAt,
      records:
        day.daysAgo < PHOTO_DAY_COUNT
          ? await Promise.all(records.map(attachFailPhoto))
          : records,
    });
  }

  const coolingUploads = uploads.filter(
    upload => !isSaved(upload) && !isAfter(upload.deviceTime, now),
  );
  for (const { instance, deviceTime } of coolingUploads) {
    await startCooling(context, instance.id, {
      startedAt: deviceTime,
      instance: null,
    });
  }
}
