import { buildSite } from '../../../__tests__/support/builders';
import {
  createTestKitchen,
  createTestOrganisation,
  createTestSite,
  createTestUser,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import {
  listAuditEntries,
  listDueTimes,
  listStoredInstances,
} from '../../../__tests__/support/storedRows';
import { PAGE_SIZE } from '../http/pagination';

const server = setUpTestServer();
const mealServices = [{ name: 'Lunch', time: '12:00' }];

describe('POST /sites', () => {
  it('needs only a name', async () => {
    const admin = await createTestOrganisation(server);

    const response = await admin.post('/sites', { name: 'Elm Road' });

    expect(response).toMatchObject({
      status: 201,
      body: { name: 'Elm Road', timezone: 'Europe/London', active: true },
    });
  });

  it.each([
    ['name', 'required', ' '],
    ['name', 'name_too_long', 'x'.repeat(201)],
    ['name', 'invalid_characters', 'Elm\0Road'],
    ['timezone', 'unknown_timezone', 'Europe/Leeds'],
    ['externalId', 'duplicate', '100001'],
  ])('rejects %s with %s', async (field, expected, value) => {
    const admin = await createTestOrganisation(server);
    await createTestSite(admin, { externalId: '100001' });

    const response = await admin.post('/sites', buildSite({ [field]: value }));

    expect(response.status).toBe(422);
    expect(response.body.error.fieldErrors).toEqual({ [field]: expected });
  });
});

describe('GET /sites', () => {
  it("lists only a staff user's sites", async () => {
    const { admin, site } = await createTestKitchen(server);
    await createTestSite(admin);
    const staff = await createTestUser(server, admin, { siteIds: [site.id] });

    expect((await staff.get('/sites')).body.items).toEqual([site]);
  });

  it('orders by name, ignoring case', async () => {
    const admin = await createTestOrganisation(server);
    const birch = await createTestSite(admin, { name: 'Birch' });
    const ash = await createTestSite(admin, { name: 'ash' });

    expect((await admin.get('/sites')).body.items).toEqual([ash, birch]);
  });

  it('pages through sites that share a name without a gap or a repeat', async () => {
    const admin = await createTestOrganisation(server);
    const sites = await Promise.all(
      Array.from({ length: PAGE_SIZE + 1 }, () => createTestSite(admin)),
    );

    const { body: firstPage } = await admin.get('/sites');
    const { body: lastPage } = await admin.get(
      `/sites?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      sites.map(({ id }) => id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    ['MARY’S', 1],
    ['1042', 1],
    ['%', 0],
    [' ', 2],
  ])('with search "%s" finds %i', async (search, expected) => {
    const { admin } = await createTestKitchen(server);
    await createTestSite(admin, { name: "St Mary's", externalId: '104233' });

    const response = await admin.get(
      `/sites?search=${encodeURIComponent(search)}`,
    );

    expect(response.body.items).toHaveLength(expected);
  });
});

describe('PATCH /sites/:id', () => {
  it('keeps omitted fields', async () => {
    const { admin, site } = await createTestKitchen(server, {
      site: { timezone: 'Europe/Dublin', externalId: '7', mealServices },
    });

    const response = await admin.patch(`/sites/${site.id}`, {
      name: 'Elm Road',
    });

    expect(response.body).toEqual({ ...site, name: 'Elm Road' });
  });

  it.each([
    [{ mealServices }, 200],
    [{ mealServices, name: 'Elm Road' }, 403],
    [{ active: false }, 403],
  ])("responds to a manager's %j with %i", async (patch, expected) => {
    const { admin, site } = await createTestKitchen(server);
    const manager = await createTestUser(server, admin, {
      role: 'manager',
      siteIds: [site.id],
    });

    const response = await manager.patch(`/sites/${site.id}`, patch);

    expect(response.status).toBe(expected);
  });

  it('audits a repeated change once', async () => {
    const { admin, site } = await createTestKitchen(server);

    await admin.patch(`/sites/${site.id}`, { name: 'Elm Road', mealServices });
    await admin.patch(`/sites/${site.id}`, { name: 'Elm Road', mealServices });

    expect(await listAuditEntries(server, site.id)).toMatchObject([
      { action: 'create' },
      { action: 'edit', before: site, after: { name: 'Elm Road' } },
    ]);
  });

  it('moves future instances to a new timezone', async () => {
    const { admin, site } = await createTestKitchen(server);

    await admin.patch(`/sites/${site.id}`, { timezone: 'Europe/Paris' });

    expect(await listStoredInstances(server, site.id)).toMatchObject([
      { dueAt: '2027-01-11T09:00:00.000Z' },
      { dueAt: '2027-01-12T09:00:00.000Z' },
    ]);
  });

  it('moves per-service instances to new service times', async () => {
    const { admin, site } = await createTestKitchen(server, {
      site: { mealServices: [{ name: 'Lunch', time: '11:30' }] },
      schedule: { frequency: 'per_service', weekdays: [1] },
    });

    await admin.patch(`/sites/${site.id}`, { mealServices });

    expect(await listDueTimes(server, site.id)).toEqual(['2027-01-11 12:00']);
  });

  it('restores only future instances on reactivation', async () => {
    const { admin, site } = await createTestKitchen(server);
    await admin.patch(`/sites/${site.id}`, { active: false });
    await server.setTime('2027-01-11T11:00:00.000Z');

    await admin.patch(`/sites/${site.id}`, { active: true });

    expect(await listDueTimes(server, site.id)).toEqual(['2027-01-12 10:00']);
  });
});
