import type { User } from '@trivet/domain';
import {
  buildSite,
  buildUser,
  createId,
} from '../../../__tests__/support/builders';
import { planUsers, USER_IMPORT_COLUMNS } from './planUsers';
import { readCsv } from './readCsv';

const importer = buildUser({
  id: createId(),
  email: 'admin@caterer.example',
  role: 'admin',
});
const [oakId, maryId, elmNorthId, elmSouthId] = Array.from(
  { length: 4 },
  createId,
);
const sites = [
  buildSite({ id: oakId, name: 'Oak', externalId: '1' }),
  buildSite({ id: maryId, name: 'St Mary’s, York', externalId: '2' }),
  buildSite({ id: elmNorthId, name: 'Elm', externalId: '3' }),
  buildSite({ id: elmSouthId, name: 'Elm', externalId: '4' }),
];

function planFirstRow(rows: string, users: User[] = []) {
  const file = Buffer.from(`name,email,role,sites\n${rows}`);
  return planUsers(readCsv(file, USER_IMPORT_COLUMNS), {
    importer,
    users: [importer, ...users],
    sites,
  })[0];
}

it.each([
  ['OAK', [oakId]],
  ['Oak; 3', [oakId, elmNorthId]],
  ['1, 4', [oakId, elmSouthId]],
  ['1\n4', [oakId, elmSouthId]],
  ["St Mary's, York", [maryId]],
  ['St Mary’s, York; Oak', [maryId, oakId]],
])('resolves the sites cell %j', (cell, expectedSiteIds) => {
  expect(
    planFirstRow(`Jo,jo@caterer.example,staff,"${cell}"`).write.after.siteIds,
  ).toEqual(expectedSiteIds);
});

it.each([
  ['MANAGER', 'manager'],
  ['Kitchen staff', 'staff'],
])('reads the role "%s" as %s', (cell, expectedRole) => {
  expect(
    planFirstRow(`Jo,jo@caterer.example,${cell},Oak`).write.after.role,
  ).toBe(expectedRole);
});

it.each([
  ['Jo,jo@caterer.example,staff,Elm', 'sites', 'ambiguous_site', 'Elm'],
  ['Jo,jo@caterer.example,staff,Oak; Ash', 'sites', 'unknown_site', 'Ash'],
  ['Jo,jo@caterer.example,chef,Oak', 'role', 'unknown_role', 'chef'],
  ['Jo,jo@caterer,staff,Oak', 'email', 'invalid_email', 'jo@caterer'],
  [',jo@caterer.example,staff,Oak', 'name', 'required', ''],
  [
    'Jo,jo@caterer.example,staff,1\nJo,JO@caterer.example,staff,2',
    'email',
    'repeated_in_file',
    'jo@caterer.example',
  ],
  ['Alex,admin@caterer.example,staff,Oak', 'role', 'own_role', 'staff'],
])('refuses %j in column %s with %s', (rows, column, code, value) => {
  expect(planFirstRow(rows).row.issues).toEqual([{ column, code, value }]);
});

it('lists the changes to a stored user', () => {
  const { row } = planFirstRow('Sam Carter,SAM@caterer.example,manager,3', [
    buildUser({ siteIds: [oakId] }),
  ]);

  expect(row.changes).toEqual([
    { column: 'role', before: 'staff', after: 'manager' },
    { column: 'sites', before: 'Oak (1)', after: 'Elm (3)' },
  ]);
});

it("keeps a stored user's sites when the cell is blank", () => {
  const { row } = planFirstRow('Sam Carter,sam@caterer.example,staff,', [
    buildUser({ siteIds: [oakId] }),
  ]);

  expect(row.status).toBe('unchanged');
});

it('does not reactivate a deactivated user', () => {
  const { row } = planFirstRow('Sam Carter,sam@caterer.example,staff,Oak', [
    buildUser({ active: false }),
  ]);

  expect(row.skipReason).toBe('deactivated');
});
