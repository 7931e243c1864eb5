import { addDays } from '@trivet/domain';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  type NetworkFault,
  respondWithError,
  respondWithHtml,
  respondWithJson,
  timeOutRequest,
} from '../../../dev/fakes/networkFaults';
import { selectIsOffline } from '../../../src/sync/syncSlice';
import { DEFAULT_DATE } from '../../support/builders';
import { FAILED_READING } from '../../support/recordingKitchen';
import { setUpSyncTest } from '../../support/setUpSyncTest';
import { listStoredAlerts } from '../../support/storedRows';

const {
  server,
  kitchen,
  setTime,
  openApp,
  listServerRecords,
  listServerRecordIds,
} = setUpSyncTest();

function restrictFault(url: string, fault: NetworkFault): NetworkFault {
  return (config, send) =>
    config.url === url ? fault(config, send) : send(config);
}

describe.each([
  ['the server is down while Wi-Fi is up', dropRequest],
  ['the response is dropped after the commit', dropResponse],
  ['the request times out', timeOutRequest],
  ['a captive portal responds 200', respondWithHtml(200)],
  ['a captive portal responds 401', respondWithHtml(401)],
  ['a captive portal responds 403', respondWithHtml(403)],
  ['a captive portal responds 413', respondWithHtml(413)],
  [
    'a captive portal responds with its own JSON',
    respondWithJson(200, { captive: true }),
  ],
  ['the server responds 429', respondWithError(429, 'rate_limited')],
  ['the server responds 500', respondWithError(500, 'internal_error')],
])('when %s', (_description, fault) => {
  async function saveDuringFault() {
    const app = await openApp();
    app.network.setFault(fault);
    const recordId = await app.saveReading('Dairy fridge', FAILED_READING);
    await app.runSync();
    return { app, recordId };
  }

  it('keeps the record pending and the user signed in', async () => {
    const { app } = await saveDuringFault();

    expect(app.listStatuses()).toEqual(['pending']);
    expect(app.getState().session.user).not.toBeNull();
  });

  it('stores the record and its alert once after recovery', async () => {
    const { app, recordId } = await saveDuringFault();

    app.network.setFault(null);
    await app.runSync();

    expect(app.listStatuses()).toEqual([]);
    expect(await listServerRecordIds()).toEqual([recordId]);
    expect(await listStoredAlerts(server, kitchen.site.id)).toHaveLength(1);
  });
});

it('stores a duplicated upload once', async () => {
  const app = await openApp();
  app.network.setFault(duplicateRequest);

  const recordId = await app.saveReading();
  await app.runSync();

  expect(await listServerRecords()).toMatchObject([
    { id: recordId, flags: [] },
  ]);
});

it('reports offline when the server is unreachable over Wi-Fi', async () => {
  const app = await openApp();
  app.network.setFault(dropRequest);

  await app.runSync();

  expect(selectIsOffline(app.getState())).toBe(true);
});

it('pulls even when the upload fails', async () => {
  const app = await openApp();
  app.network.setFault(restrictFault('/records', dropRequest));
  await app.saveReading();
  await kitchen.admin.patch(`/sites/${kitchen.site.id}`, { name: 'Renamed' });

  await app.runSync();

  expect(app.getState().cache.sites[kitchen.site.id].name).toBe('Renamed');
});

it('keeps an uploaded check done across a restart when the pull fails', async () => {
  const app = await openApp();
  app.network.setFault(restrictFault('/sync', dropRequest));
  await app.saveReading();
  await app.runSync();

  await app.restartStore();

  expect(app.listStatuses()).toEqual([]);
  expect(app.findCheck().instance.outcome).toBe('pass');
});

it.each([
  ['the API', respondWithError(413, 'payload_too_large')],
  ['a proxy', respondWithHtml(413)],
])('halves a batch after a 413 from %s', async (_source, fault) => {
  const app = await openApp();
  app.network.setFault(dropRequest);
  const recordIds = [
    await app.saveReading(),
    await app.saveReading('Meat fridge'),
  ];
  await app.runSync();

  app.network.setFault(
    restrictFault('/records', (config, send) =>
      JSON.parse(config.data).records.length > 1
        ? fault(config, send)
        : send(config),
    ),
  );
  await app.runSync();

  expect(await listServerRecordIds()).toEqual(recordIds.sort());
});

it('rejects a lone entry after a 413', async () => {
  const app = await openApp();
  app.network.injectFaultOnce(
    'POST /records',
    respondWithError(413, 'payload_too_large'),
  );

  await app.saveReading();
  await app.runSync();

  expect(app.listStatuses()).toEqual(['rejected']);
});

describe('after seven days offline', () => {
  let recordIds: string[];

  beforeEach(async () => {
    const app = await openApp();
    app.network.setOnline(false);
    recordIds = [];
    for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
      await setTime(`${addDays(DEFAULT_DATE, dayIndex)}T09:55:00.000Z`);
      await server.runJob('generateInstances');
      await server.runJob('raiseAlerts');
      await app.restartStore();
      recordIds.push(
        await app.saveReading(),
        await app.saveReading('Meat fridge'),
      );
    }
    app.network.setOnline(true);
    await app.runSync();
  });

  it('stores every record once and without flags', async () => {
    expect(await listServerRecords()).toMatchObject(
      recordIds.sort().map(id => ({ id, flags: [] })),
    );
  });

  it('resolves the missed alerts of those days', async () => {
    const alerts = await listStoredAlerts(server, kitchen.site.id);

    expect(alerts.filter(({ kind }) => kind === 'missed')).toHaveLength(12);
    expect(alerts.filter(({ resolvedAt }) => resolvedAt === null)).toEqual([]);
  });
});
