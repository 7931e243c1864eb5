import { STARTER_KEYS } from '@trivet/domain';
import {
  createTestOrganisation,
  createTestSite,
  createTestTemplate,
  createTestUser,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listDueTimes } from '../../../__tests__/support/storedRows';

const server = setUpTestServer();

async function createEmptyKitchen() {
  const admin = await createTestOrganisation(server);
  const site = await createTestSite(admin);
  return {
    admin,
    site,
    listItems: async (path: string) => (await admin.get(path)).body.items,
    setUpKitchen: (overrides = {}, client = admin) =>
      client.post('/schedules/kitchen-setup', {
        siteId: site.id,
        fridgeCount: 2,
        freezerCount: 1,
        weekdays: [1, 2, 3, 4, 5],
        openingTime: '08:00',
        mealServices: [{ name: 'Lunch', time: '12:00' }],
        closingTime: '14:30',
        starterKeys: ['fridge', 'freezer', 'hotHolding'],
        ...overrides,
      }),
  };
}

describe('POST /schedules/kitchen-setup', () => {
  it.each([
    ['fridge', ['08:00', '08:00', '14:30', '14:30']],
    ['freezer', ['08:00']],
    ['hotHolding', ['12:00']],
    ['closing', ['14:30']],
    ['delivery', []],
  ])('makes starter %s due at %j', async (key, expectedTimes) => {
    const { site, setUpKitchen } = await createEmptyKitchen();

    await setUpKitchen({ starterKeys: [key], weekdays: [1] });

    expect(await listDueTimes(server, site.id)).toEqual(
      expectedTimes.map(time => `2027-01-11 ${time}`),
    );
  });

  it('makes nothing due at a weekend that is outside weekdays', async () => {
    await server.setTime('2027-01-16T06:00:00Z');
    const { site, setUpKitchen } = await createEmptyKitchen();

    const response = await setUpKitchen({ starterKeys: STARTER_KEYS });

    expect(response.body).toEqual({ createdCount: 14 });
    expect(await listDueTimes(server, site.id)).toEqual([]);
  });

  it('creates nothing when repeated', async () => {
    const { setUpKitchen, listItems } = await createEmptyKitchen();
    await setUpKitchen();

    const response = await setUpKitchen();

    expect(response.body).toEqual({ createdCount: 0 });
    expect(await listItems('/templates')).toHaveLength(3);
  });

  it('adds only the extra fridge after the template and a unit were renamed', async () => {
    const { admin, setUpKitchen, listItems } = await createEmptyKitchen();
    await setUpKitchen({ starterKeys: ['fridge'], fridgeCount: 1 });
    const [schedule] = await listItems('/schedules');
    await admin.patch(`/schedules/${schedule.id}`, { unitLabel: 'Dairy' });
    await publishTestTemplate(admin, schedule.templateId, { name: 'Chillers' });

    await setUpKitchen({ starterKeys: ['fridge'], fridgeCount: 2 });

    const schedules = await listItems('/schedules');
    expect(schedules.map(({ unitLabel }) => unitLabel).sort()).toEqual([
      'Dairy',
      'Fridge 2',
    ]);
  });

  it("keeps the limits of the organisation's template of the same name", async () => {
    const { admin, setUpKitchen, listItems } = await createEmptyKitchen();
    const template = await createTestTemplate(admin, { maxC: 4 });

    await setUpKitchen({ starterKeys: ['fridge'] });

    expect(await listItems('/templates')).toEqual([template]);
  });

  it('stores nothing when one of the templates is retired', async () => {
    const { admin, site, setUpKitchen, listItems } = await createEmptyKitchen();
    const template = await createTestTemplate(admin, { name: 'Hot holding' });
    await admin.post(`/templates/${template.id}/retire`);

    const response = await setUpKitchen();

    expect(response.body.error.fieldErrors).toEqual({
      starterKeys: 'not_allowed',
    });
    expect(await listItems('/templates')).toHaveLength(1);
    expect(await listItems('/schedules')).toEqual([]);
    expect(await listItems('/sites')).toEqual([site]);
  });

  it.each([
    [{ closingTime: '08:00' }, { closingTime: 'closing_before_opening' }],
    [{ mealServices: [] }, { mealServices: 'times_required' }],
    [{ weekdays: [] }, { weekdays: 'weekdays_required' }],
    [{ fridgeCount: 21 }, { fridgeCount: 'out_of_range' }],
    [{ starterKeys: ['oven'] }, { 'starterKeys.0': 'invalid' }],
  ])('rejects %j with %j', async (overrides, expected) => {
    const { setUpKitchen } = await createEmptyKitchen();

    const response = await setUpKitchen(overrides);

    expect(response.body.error.fieldErrors).toEqual(expected);
  });

  it('responds to a manager with 403', async () => {
    const { admin, site, setUpKitchen } = await createEmptyKitchen();
    const manager = await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    });

    expect((await setUpKitchen({}, manager)).status).toBe(403);
  });

  it("responds to another organisation's admin with 404", async () => {
    const { setUpKitchen } = await createEmptyKitchen();
    const otherAdmin = await createTestOrganisation(server);

    expect((await setUpKitchen({}, otherAdmin)).status).toBe(404);
  });
});
