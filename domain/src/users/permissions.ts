import { type Role, ROLES, type User } from './user';

const MINIMUM_ROLES = {
  recordChecks: 'staff',
  viewSiteData: 'staff',
  acknowledgeAlerts: 'manager',
  editRecords: 'manager',
  viewDashboard: 'manager',
  viewTemplates: 'manager',
  manageSchedules: 'manager',
  manageClosures: 'manager',
  manageMealServices: 'manager',
  manageTeam: 'manager',
  manageReports: 'manager',
  voidRecords: 'admin',
  manageTemplates: 'admin',
  manageSites: 'admin',
  manageUsers: 'admin',
  manageOrganisation: 'admin',
  accessAllSites: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof MINIMUM_ROLES;

export function hasPermission(
  user: Pick<User, 'role'>,
  permission: Permission,
): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(MINIMUM_ROLES[permission]);
}

export function canAccessSite(
  user: Pick<User, 'orgId' | 'role' | 'siteIds'>,
  site: { id: string; orgId: string },
): boolean {
  return (
    site.orgId === user.orgId &&
    (hasPermission(user, 'accessAllSites') || user.siteIds.includes(site.id))
  );
}
