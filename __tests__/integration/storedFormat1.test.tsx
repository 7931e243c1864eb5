// Opens the database and the device of a kitchen as release 1.0.0 stored them. The device is offline with unsynced work.
import { screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { createMemoryStore } from '../../dev/fakes/BackingStore';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import deviceFixture from '../fixtures/1/device.json';
import type { SessionClient } from '../support/apiClient';
import { signIn } from '../support/factories';
import { readPdfPages } from '../support/readPdfPages';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import { pressAndConfirm } from '../support/userActions';

const RANGE = 'from=2027-01-11&to=2027-01-11';

const { server, setTime, createDevice } = setUpAppTest(
  path.join(__dirname, '../fixtures/1/database.sql'),
);

beforeEach(() => setTime('2027-01-12T10:05:00Z'));

describe('the database', () => {
  let admin: SessionClient;

  async function getRecord(unitLabel: string) {
    const { items } = (await admin.get(`/history?${RANGE}`)).body;
    const [{ id }] = items.find(item => item.unitLabel === unitLabel).records;
    return (await admin.get(`/records/${id}`)).body;
  }

  beforeEach(async () => {
    admin ??= await signIn(server, 'admin@caterer.example');
  });

  it('keeps the totals', async () => {
    expect((await admin.get(`/history?${RANGE}`)).body.totals).toMatchObject({
      completedCount: 2,
      missedCount: 2,
      failedCount: 1,
    });
  });

  it('keeps a fail with its corrective action and audit trail', async () => {
    const record = await getRecord('Meat fridge');

    expect(record).toMatchObject({
      valueC: 7.2,
      correctiveActions: [{ action: 'Moved food to another fridge' }],
    });
    expect(record.auditEntries).toContainEqual(
      expect.objectContaining({ before: { note: 'Door ajar' } }),
    );
  });

  it('keeps a photo', async () => {
    const { photoUri } = await getRecord('Meat fridge');

    expect((await admin.get(photoUri)).body.toString('base64')).toBe(
      Object.values(deviceFixture.photos)[0],
    );
  });

  it('keeps a voided record', async () => {
    expect(await getRecord('Salad fridge')).toMatchObject({
      valueC: 3,
      voidReason: 'Wrong fridge',
    });
  });

  it.each([
    ['/site-closures', { name: 'Training day' }],
    ['/team-members', { displayName: 'Priya Shah' }],
    ['/report-subscriptions', { frequency: 'weekly' }],
    ['/schedules', { unitLabel: 'Dairy fridge', times: ['10:00'] }],
    ['/templates', { name: 'Fridge temperature', maxC: 5 }],
    ['/alerts', { kind: 'fail' }],
  ])('keeps the items of %s', async (listPath, expectedItem) => {
    expect((await admin.get(listPath)).body.items).toContainEqual(
      expect.objectContaining(expectedItem),
    );
  });

  it('prints its records in a report', async () => {
    const { siteId } = await getRecord('Meat fridge');

    const { body } = await admin.get(
      `/reports?siteId=${siteId}&${RANGE}&format=pdf`,
    );

    expect(readPdfPages(body).join(' ')).toContain('Door left ajar');
  });
});

describe('the device', () => {
  let device: FakeServices;

  beforeEach(() => {
    device = createDevice({
      storage: createMemoryStore(Object.entries(deviceFixture.storage)),
      secureStorage: createMemoryStore(
        Object.entries(deviceFixture.secureStorage),
      ),
      photos: createMemoryStore(Object.entries(deviceFixture.photos)),
      files: createMemoryStore(),
    });
    device.network.setOnline(false);
  });

  it('reopens its half-filled form', async () => {
    await renderApp(device);

    expect(await screen.findByLabelText('Reading, 9.5 °C')).toBeOnTheScreen();
  });

  it.each([
    ['queued record', /^Dairy fridge · 3.1.°C.*Unsynced/],
    ['queued re-check', /^Meat fridge, Re-check/],
    ['cooling batch', /^Beef chilli, 21.°C by 11:30/],
    ['cached check', /^Salad fridge.*Overdue/],
  ])('lists its %s offline', async (_name, label) => {
    await renderApp(device);
    await pressAndConfirm('Back', 'Discard');

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('uploads its queue and photo with its stored session', async () => {
    device.network.setOnline(true);

    await renderApp(device);

    await waitFor(async () =>
      expect(
        await server.queryRows(
          "select value_c, photo_uri is not null as has_photo from records where device_time > '2027-01-12' order by value_c",
        ),
      ).toEqual([
        { valueC: 3.1, hasPhoto: true },
        { valueC: 8.4, hasPhoto: false },
      ]),
    );
  });
});
