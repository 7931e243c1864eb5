import {
  addDays,
  type Frequency,
  getWeekStart,
  ISO_WEEKDAYS,
  scheduleInputSchema,
  SCHOOL_WEEKDAYS,
  siteInputSchema,
  templateContentSchema,
  type UserInput,
} from '@trivet/domain';
import { acceptInvitation } from '../../server/src/auth/signIn';
import type { Dependencies, UserContext } from '../../server/src/context';
import { createOrganisation } from '../../server/src/organisation/service';
import { createSchedule } from '../../server/src/schedules/service';
import { createSiteClosures } from '../../server/src/siteClosures/service';
import { createSite } from '../../server/src/sites/service';
import { createTeamMember } from '../../server/src/teamMembers/service';
import {
  createTemplate,
  publishTemplate,
} from '../../server/src/templates/service';
import {
  runInTransaction,
  type WriteContext,
} from '../../server/src/transactions';
import { createUser } from '../../server/src/users/service';
import { DEMO_ACCOUNTS } from './accounts';
import { PRIMARY_KITCHEN, type Kitchen, KITCHENS } from './kitchens';
import { GRACE_MINS, SCHEDULE_PLANS, type SchedulePlan } from './schedules';
import { DEMO_TEMPLATES, FRIDGE_VERSION_1 } from './templates';

async function createTemplates(
  context: UserContext,
): Promise<Map<string, string>> {
  const idsByKey = new Map<string, string>();
  const firstVersions = { ...DEMO_TEMPLATES, fridge: FRIDGE_VERSION_1 };
  for (const [key, content] of Object.entries(firstVersions)) {
    const { id } = await createTemplate(
      context,
      templateContentSchema.parse(content),
    );
    await publishTemplate(context, id);
    idsByKey.set(key, id);
  }
  return idsByKey;
}

async function createAccount(
  context: WriteContext,
  input: Omit<UserInput, 'active'>,
): Promise<void> {
  await acceptInvitation(
    context,
    await createUser(context, { ...input, active: true }),
  );
}

function getRecurrence(
  { times, weekday }: SchedulePlan,
  kitchen: Kitchen,
): { frequency: Frequency; weekdays: number[] } {
  if (weekday) {
    return { frequency: 'weekly', weekdays: [weekday] };
  }
  const isOpenDaily = kitchen === PRIMARY_KITCHEN;
  const weekdays = isOpenDaily ? [...ISO_WEEKDAYS] : SCHOOL_WEEKDAYS;
  if (times.length === 0) {
    return { frequency: 'per_service', weekdays };
  }
  return { frequency: isOpenDaily ? 'daily' : 'weekdays', weekdays };
}

async function createKitchen(
  context: WriteContext,
  kitchen: Kitchen,
  templateIdsByKey: Map<string, string>,
): Promise<string> {
  const mealServices = [{ name: 'Lunch', time: '12:15' }];
  const { id: siteId } = await createSite(
    context,
    siteInputSchema.parse({ ...kitchen, mealServices }),
  );
  await createAccount(context, {
    ...kitchen.cook,
    role: 'staff',
    siteIds: [siteId],
  });
  for (const displayName of kitchen.teamNames) {
    await createTeamMember(context, { siteId, displayName, active: true });
  }
  for (const plan of SCHEDULE_PLANS) {
    const input = scheduleInputSchema.parse({
      ...plan,
      ...getRecurrence(plan, kitchen),
      siteId,
      templateId: templateIdsByKey.get(plan.templateKey),
      graceMins: GRACE_MINS,
    });
    await createSchedule(context, input);
  }
  return siteId;
}

/** Creates everything but records. `firstDate` is the current date by the clock of `dependencies`. */
export function createCaterer(
  dependencies: Dependencies,
  firstDate: string,
): Promise<void> {
  return runInTransaction(dependencies, async transactionContext => {
    const { admin, manager } = DEMO_ACCOUNTS;
    const user = await createOrganisation(transactionContext, admin.email, {
      organisationName: 'Hartwell School Catering',
      displayName: admin.displayName,
    });
    const context = { ...transactionContext, user };

    const templateIdsByKey = await createTemplates(context);
    const siteIds: string[] = [];
    for (const kitchen of KITCHENS) {
      siteIds.push(await createKitchen(context, kitchen, templateIdsByKey));
    }
    await createAccount(context, { ...manager, role: 'manager', siteIds });

    const sixthMonday = addDays(getWeekStart(firstDate), 5 * 7);
    await createSiteClosures(context, {
      siteIds,
      siteClosures: [
        {
          name: 'School holiday',
          startDate: sixthMonday,
          endDate: addDays(sixthMonday, 6),
        },
      ],
    });
  });
}
