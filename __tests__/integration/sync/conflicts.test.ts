import { getAlertId } from '@trivet/domain';
import { dropRequest } from '../../../dev/fakes/networkFaults';
import { selectConflicts } from '../../../src/sync/conflictSelectors';
import { FAILED_READING } from '../../support/recordingKitchen';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { kitchen, openApp, listServerRecordIds } = setUpSyncTest();
let onlineApp: HeadlessApp;
let offlineApp: HeadlessApp;
let recordIds: string[];

beforeEach(async () => {
  onlineApp = await openApp();
  offlineApp = await openApp();
  offlineApp.network.setOnline(false);
  recordIds = [
    await offlineApp.saveReading('Dairy fridge', FAILED_READING),
    await onlineApp.saveReading(),
  ];
  await offlineApp.runSync();
  await onlineApp.runSync();
  offlineApp.network.setOnline(true);
});

it('stores both records of one check and empties the queue', async () => {
  await offlineApp.runSync();

  expect(await listServerRecordIds()).toEqual(recordIds.sort());
  expect(offlineApp.listStatuses()).toEqual([]);
});

it('shows the fail and both conflicting records on both devices', async () => {
  await offlineApp.runSync();
  await onlineApp.runSync();

  const expected = {
    instance: { outcome: 'fail' },
    records: [{ syncState: 'conflict' }, { syncState: 'conflict' }],
  };
  expect([onlineApp.findCheck(), offlineApp.findCheck()]).toMatchObject([
    expected,
    expected,
  ]);
});

it("keeps a pending fail when a pull brings the other device's pass", async () => {
  offlineApp.network.injectFaultOnce('POST /records', dropRequest);

  await offlineApp.runSync();

  expect(offlineApp.findCheck()).toMatchObject({
    instance: { outcome: 'fail' },
    records: [{ syncState: 'synced' }, { syncState: 'pending' }],
  });
});

it('lists the conflict until a manager acknowledges it', async () => {
  await offlineApp.runSync();
  const [{ check }] = selectConflicts(offlineApp.getState());

  await kitchen.admin.post(
    `/alerts/${getAlertId('conflict', check.instance.id)}/ack`,
  );
  await offlineApp.runSync();

  expect(selectConflicts(offlineApp.getState())).toEqual([]);
});
