import {
  buildSite,
  buildUser,
  createId,
} from '../../../__tests__/support/builders';
import { canAccessSite, hasPermission } from './permissions';
import { ROLES } from './user';

describe('hasPermission', () => {
  it.each([
    ['recordChecks', ['staff', 'manager', 'admin']],
    ['viewSiteData', ['staff', 'manager', 'admin']],
    ['acknowledgeAlerts', ['manager', 'admin']],
    ['editRecords', ['manager', 'admin']],
    ['viewTemplates', ['manager', 'admin']],
    ['manageSchedules', ['manager', 'admin']],
    ['manageClosures', ['manager', 'admin']],
    ['manageMealServices', ['manager', 'admin']],
    ['manageTeam', ['manager', 'admin']],
    ['manageReports', ['manager', 'admin']],
    ['voidRecords', ['admin']],
    ['manageTemplates', ['admin']],
    ['manageSites', ['admin']],
    ['manageUsers', ['admin']],
    ['manageOrganisation', ['admin']],
  ])('grants %s to %j', (permission, expected) => {
    expect(ROLES.filter(role => hasPermission({ role }, permission))).toEqual(
      expected,
    );
  });
});

describe('canAccessSite', () => {
  it.each([
    ['an assigned site', ['staff', 'manager', 'admin'], {}],
    ['an unassigned site', ['admin'], { id: createId() }],
    ['a site of another organisation', [], { orgId: createId() }],
  ])('opens %s to %j', (_, expected, site) => {
    expect(
      ROLES.filter(role => canAccessSite(buildUser({ role }), buildSite(site))),
    ).toEqual(expected);
  });
});
