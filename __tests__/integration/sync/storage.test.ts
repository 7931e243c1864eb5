import { siteOpened } from '../../../src/settings/preferencesSlice';
import { dismissUnreadableEntries } from '../../../src/sync/queue/queueThunks';
import { createTestSite } from '../../support/factories';
import { FAILED_READING } from '../../support/recordingKitchen';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { kitchen, setTime, openApp, startStore, listServerRecordIds } =
  setUpSyncTest();
const TRUNCATED_JSON = '{"id":';
let app: HeadlessApp;

beforeEach(async () => {
  app = await openApp();
});

async function findKey(id: string) {
  return (await app.device.storage.getAllKeys()).find(key => key.endsWith(id));
}

async function runSyncAt(time: string) {
  await app.runSync();
  await setTime(time);
  await app.runSync();
}

describe('eviction', () => {
  it('keeps a record on its 28th day', async () => {
    const recordId = await app.saveReading();

    await runSyncAt('2027-02-07T23:59:00.000Z');

    expect(await findKey(recordId)).toBeDefined();
  });

  it('removes a record with its instance on the 29th day', async () => {
    const { instance } = app.findCheck();
    const recordId = await app.saveReading();

    await runSyncAt('2027-02-08T00:00:00.000Z');

    expect([await findKey(recordId), await findKey(instance.id)]).toEqual([
      undefined,
      undefined,
    ]);
    expect(app.getState().cache.records).toEqual({});
  });

  it('keeps an old record whose alert is open', async () => {
    const recordId = await app.saveReading('Dairy fridge', FAILED_READING);

    await runSyncAt('2027-03-01T09:00:00.000Z');

    expect(await findKey(recordId)).toBeDefined();
  });

  it('keeps an old record that the server has not acknowledged', async () => {
    app.network.setOnline(false);
    const recordId = await app.saveReading();
    await runSyncAt('2027-03-01T09:00:00.000Z');

    app.network.setOnline(true);
    await app.restartStore();

    expect(await listServerRecordIds()).toEqual([recordId]);
  });
});

describe('an unparseable queue entry', () => {
  let unreadableKey: string;
  let readableId: string;

  beforeEach(async () => {
    app.network.setOnline(false);
    unreadableKey = `queue/${await app.saveReading()}`;
    readableId = await app.saveReading('Meat fridge');
    await app.device.storage.setMany({ [unreadableKey]: TRUNCATED_JSON });
    await app.restartStore();
    app.network.setOnline(true);
    await app.runSync();
  });

  it('does not block the other entries', async () => {
    expect(await listServerRecordIds()).toEqual([readableId]);
  });

  it('is listed for the user', () => {
    expect(app.getState().queue.unreadableKeys).toEqual([unreadableKey]);
  });

  it('stays in storage after its notice is dismissed', async () => {
    await app.store.dispatch(dismissUnreadableEntries());
    await app.restartStore();

    expect(app.getState().queue.unreadableKeys).toEqual([]);
    expect(await app.device.storage.getMany([unreadableKey])).toEqual({
      [unreadableKey]: TRUNCATED_JSON,
    });
  });
});

describe('an unparseable cached fail that conflicts with a pass', () => {
  beforeEach(async () => {
    await app.saveReading('Meat fridge');
    await app.saveReading();
    const failId = await app.saveReading('Dairy fridge', FAILED_READING);
    await app.runSync();
    await app.device.storage.setMany({
      [(await findKey(failId))!]: TRUNCATED_JSON,
    });
    app.network.setOnline(false);
    await app.restartStore();
  });

  it('does not show its check as a pass', () => {
    expect(app.findCheck().instance.outcome).toBeNull();
  });

  it('leaves the other checks readable', () => {
    expect(app.findCheck('Meat fridge').instance.outcome).toBe('pass');
  });

  it('is replaced at the next sync', async () => {
    app.network.setOnline(true);

    await app.runSync();

    expect(app.findCheck().instance.outcome).toBe('fail');
  });
});

it.each(['preferences', 'cache/metadata', 'formatVersion'])(
  'uploads the queue when %s is unparseable',
  async key => {
    app.network.setOnline(false);
    const recordId = await app.saveReading();
    await app.runSync();
    await app.device.storage.setMany({ [key]: TRUNCATED_JSON });

    app.network.setOnline(true);
    await app.restartStore();

    expect(await listServerRecordIds()).toEqual([recordId]);
  },
);

it('refuses storage in a newer format', async () => {
  await app.device.storage.setMany({ formatVersion: '2' });

  await expect(startStore(app.device)).rejects.toThrow(
    'formatVersion must be 1, received 2',
  );
});

it.each(['cache/', 'cache/metadata', 'queue/'])(
  'stores a record once when a write to %s fails after its upload',
  async keyPrefix => {
    const recordId = await app.saveReading();
    app.device.storage.failNextWrite(keyPrefix);
    await app.runSync();

    await app.restartStore();

    expect(await listServerRecordIds()).toEqual([recordId]);
    expect(app.findCheck().records).toMatchObject([
      { id: recordId, syncState: 'synced' },
    ]);
  },
);

it("pulls a snapshot when the other sites' rows cannot be read", async () => {
  const otherSite = await createTestSite(kitchen.admin);
  await app.saveReading();
  await app.runSync();
  app.store.dispatch(siteOpened(otherSite.id));
  const { getMany } = app.device.storage;
  app.device.storage.getMany = keys =>
    keys.some(key => key.startsWith(`cache/${kitchen.site.id}`))
      ? Promise.reject(new Error('Injected storage read failure'))
      : getMany(keys);

  await app.restartStore();

  expect(app.findCheck().instance.outcome).toBe('pass');
});
