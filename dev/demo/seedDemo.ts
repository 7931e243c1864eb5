import {
  addDays,
  countDaysBetween,
  DEFAULT_TIMEZONE,
  getLocalDate,
  getLocalTime,
  listDates,
  toInstant,
} from '@trivet/domain';
import { acknowledgeAlerts } from '../../server/src/alerts/acknowledgeAlerts';
import { IS_ALERT_OPEN } from '../../server/src/alerts/queries';
import { raiseAlerts } from '../../server/src/alerts/raiseAlerts';
import type { Dependencies } from '../../server/src/context';
import { matchAny } from '../../server/src/database/expressions';
import { selectInScope } from '../../server/src/database/scope';
import { generateAllInstances } from '../../server/src/instances/generation';
import { updateSchedule } from '../../server/src/schedules/service';
import { loadOrganisationChanges } from '../../server/src/sync/configurationChanges';
import { saveSyncContact } from '../../server/src/sync/deviceContacts';
import {
  publishTemplate,
  updateTemplate,
} from '../../server/src/templates/service';
import { amendRecords } from './amendRecords';
import { createCaterer } from './createCaterer';
import { freezeClock } from './freezeClock';
import { PRIMARY_KITCHEN, KITCHENS, SILENT_KITCHEN } from './kitchens';
import { type Caterer, loadCaterer, selectDemoAdmin } from './loadCaterer';
import { getDeviceId, recordKitchenDay } from './recordKitchenDay';
import { getTodayTimes, type SchedulePlan } from './schedules';
import { createDemoSubscriptions } from './subscriptions';
import { DEMO_TEMPLATES } from './templates';

const HISTORY_DAY_COUNT = 56;
const SILENT_DAY_COUNT = 4;
const OPEN_ALERT_DAY_COUNT = 3;
const FRIDGE_VERSION_2_DAYS_AGO = 40;

function toDemoInstant(localDate: string, localTime: string): string {
  return toInstant(localDate, localTime, DEFAULT_TIMEZONE);
}

async function findLastSeededDate({
  database,
}: Dependencies): Promise<string | undefined> {
  const contact = await database
    .selectFrom('deviceContacts')
    .select('lastContactAt')
    .where('deviceId', '=', matchAny(KITCHENS.map(getDeviceId)))
    .orderBy('lastContactAt', 'desc')
    .executeTakeFirst();
  return contact && getLocalDate(contact.lastContactAt, DEFAULT_TIMEZONE);
}

/** Edits the primary kitchen's schedules on the evening before `firstDate`, so that the times apply to all of it. */
async function setPrimaryKitchenTimes(
  { adminContext, kitchens }: Caterer,
  firstDate: string,
  getTimes: (plan: SchedulePlan) => string[],
): Promise<void> {
  const context = freezeClock(
    adminContext,
    toDemoInstant(addDays(firstDate, -1), '23:59'),
  );
  const primaryKitchen = kitchens.find(
    ({ kitchen }) => kitchen === PRIMARY_KITCHEN,
  );
  for (const { id, plan } of primaryKitchen?.schedules ?? []) {
    if (plan.todayOffsetMins !== undefined) {
      await updateSchedule(context, id, { times: getTimes(plan) });
    }
  }
}

async function publishFridgeVersion2(
  caterer: Caterer,
  time: string,
): Promise<void> {
  const context = freezeClock(caterer.adminContext, time);
  const id = caterer.findTemplateId('fridge');
  if (id) {
    await updateTemplate(context, id, DEMO_TEMPLATES.fridge);
    await publishTemplate(context, id);
  }
}

async function acknowledgeOpenAlerts(
  { adminContext, manager }: Caterer,
  localDate: string,
): Promise<void> {
  const context = freezeClock(
    { ...adminContext, user: manager },
    toDemoInstant(localDate, '17:30'),
  );
  const alerts = await selectInScope(context.database, manager, 'alerts')
    .select('id')
    .where(IS_ALERT_OPEN)
    .execute();
  await acknowledgeAlerts(
    context,
    alerts.map(({ id }) => id),
  );
}

async function simulateDate(
  caterer: Caterer,
  localDate: string,
  daysAgo: number,
): Promise<void> {
  const { adminContext, kitchens } = caterer;
  await generateAllInstances(
    freezeClock(adminContext, toDemoInstant(localDate, '00:00')),
  );

  const { templateVersions } = await loadOrganisationChanges(
    adminContext,
    null,
  );
  const activeKitchens = kitchens.filter(
    ({ kitchen }) => kitchen !== SILENT_KITCHEN || daysAgo >= SILENT_DAY_COUNT,
  );
  await Promise.all(
    activeKitchens.map(kitchen =>
      recordKitchenDay(caterer, {
        ...kitchen,
        localDate,
        daysAgo,
        templateVersions,
      }),
    ),
  );

  const closingTime = toDemoInstant(localDate, '16:01');
  await raiseAlerts(
    daysAgo === 0 ? adminContext : freezeClock(adminContext, closingTime),
  );
  if (daysAgo >= OPEN_ALERT_DAY_COUNT) {
    await acknowledgeOpenAlerts(caterer, localDate);
  }
  if (daysAgo === FRIDGE_VERSION_2_DAYS_AGO) {
    await publishFridgeVersion2(caterer, closingTime);
  }
}

async function simulatePastDates(
  caterer: Caterer,
  firstDate: string,
  today: string,
): Promise<void> {
  // Undoes the times that an earlier run set for `firstDate`.
  await setPrimaryKitchenTimes(
    caterer,
    addDays(firstDate, 1),
    ({ times }) => times,
  );
  for (const date of listDates({ from: firstDate, to: addDays(today, -1) })) {
    await simulateDate(caterer, date, countDaysBetween(date, today));
  }
}

async function saveContacts(
  { adminContext, kitchens }: Caterer,
  now: string,
): Promise<void> {
  for (const { kitchen, cook, site } of kitchens) {
    if (kitchen !== SILENT_KITCHEN) {
      await saveSyncContact(
        adminContext.database,
        cook,
        { deviceId: getDeviceId(kitchen), siteId: site.id },
        now,
      );
    }
  }
}

/**
 * Creates the demo caterer with eight weeks of history, or continues that
 * history up to now. Call it before the job worker starts.
 */
export async function seedDemo(
  dependencies: Dependencies,
  historyDayCount = HISTORY_DAY_COUNT,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime().toISOString();
  const today = getLocalDate(now, DEFAULT_TIMEZONE);
  const firstDate =
    (await findLastSeededDate(dependencies)) ??
    addDays(today, -historyDayCount);

  const isNew = !(await selectDemoAdmin(dependencies).executeTakeFirst());
  if (isNew) {
    await createCaterer(
      freezeClock(dependencies, toDemoInstant(firstDate, '06:00')),
      firstDate,
    );
  }
  const caterer = await loadCaterer(freezeClock(dependencies, now));

  if (firstDate < today) {
    await simulatePastDates(caterer, firstDate, today);
    await setPrimaryKitchenTimes(caterer, today, plan =>
      getTodayTimes(plan, getLocalTime(now, DEFAULT_TIMEZONE)),
    );
  }
  await simulateDate(caterer, today, 0);
  await saveContacts(caterer, now);
  if (isNew) {
    await amendRecords(caterer, today);
    await createDemoSubscriptions(caterer);
  }
}
