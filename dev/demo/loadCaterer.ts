import type { Schedule, Site, TeamMember, User } from '@trivet/domain';
import type { Dependencies, UserContext } from '../../server/src/context';
import {
  SCHEDULE_COLUMNS,
  USER_COLUMNS,
} from '../../server/src/database/columns';
import { selectInScope } from '../../server/src/database/scope';
import { selectSites } from '../../server/src/sites/queries';
import { selectTeamMembers } from '../../server/src/teamMembers/queries';
import { selectUsers } from '../../server/src/users/queries';
import { DEMO_ACCOUNTS } from './accounts';
import { type Kitchen, KITCHENS } from './kitchens';
import { SCHEDULE_PLANS, type SchedulePlan } from './schedules';
import { DEMO_TEMPLATES, type TemplateKey } from './templates';

export type StoredKitchen = {
  kitchen: Kitchen;
  site: Site;
  cook: User;
  team: TeamMember[];
  schedules: (Schedule & { plan: SchedulePlan })[];
};

export type Caterer = {
  adminContext: UserContext;
  manager: User;
  kitchens: StoredKitchen[];
  findTemplateId(key: TemplateKey): string | undefined;
};

export function selectDemoAdmin({ database }: Dependencies) {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', DEMO_ACCOUNTS.admin.email);
}

/** Leaves out the sites and schedules that were added in the app, so that nothing is recorded for them. */
export async function loadCaterer(
  dependencies: Dependencies,
): Promise<Caterer> {
  const { database } = dependencies;
  const admin = await selectDemoAdmin(dependencies).executeTakeFirstOrThrow();
  const adminContext = { ...dependencies, user: admin };

  const users = await selectUsers(adminContext).execute();
  const sites = await selectSites(adminContext).execute();
  const teamMembers = await selectTeamMembers(adminContext)
    .orderBy('displayName')
    .execute();
  const templates = await selectInScope(database, admin, 'templates')
    .select(['id', 'draft'])
    .execute();
  const schedules = await selectInScope(database, admin, 'schedules')
    .select(SCHEDULE_COLUMNS)
    .execute();

  const findUser = (account: { email: string }) =>
    users.find(({ email }) => email === account.email);
  const findTemplateId = (key: TemplateKey) =>
    templates.find(({ draft }) => draft.name === DEMO_TEMPLATES[key].name)?.id;
  const plannedSchedules = SCHEDULE_PLANS.flatMap(plan =>
    schedules
      .filter(
        ({ templateId }) => templateId === findTemplateId(plan.templateKey),
      )
      .filter(({ unitLabel }) => unitLabel === (plan.unitLabel ?? null))
      .map(schedule => ({ ...schedule, plan })),
  );

  const kitchens = KITCHENS.flatMap(kitchen => {
    const site = sites.find(
      ({ externalId }) => externalId === kitchen.externalId,
    );
    const cook = findUser(kitchen.cook);
    if (!site || !cook?.siteIds.includes(site.id)) {
      return [];
    }
    const isAtSite = ({ siteId }: { siteId: string }) => siteId === site.id;
    return {
      kitchen,
      site,
      cook,
      team: teamMembers.filter(isAtSite),
      schedules: plannedSchedules.filter(isAtSite),
    };
  });

  return {
    adminContext,
    manager: findUser(DEMO_ACCOUNTS.manager) ?? admin,
    kitchens,
    findTemplateId,
  };
}
