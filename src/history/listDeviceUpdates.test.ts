import {
  applyRecords,
  buildHistory,
  buildHistoryItem,
  updateHistory,
} from '@trivet/domain';
import {
  buildCheckRecord,
  buildInstance,
  DEFAULT_DATE,
} from '../../__tests__/support/builders';
import { listDeviceUpdates } from './listDeviceUpdates';

const NOW = '2027-01-11T12:00:00.000Z';
const instance = buildInstance();
const record = buildCheckRecord({ instanceId: instance.id, serverTime: null });
const recordedInstance = applyRecords(instance, [record]);
const missedItem = buildHistoryItem(instance, [], NOW);
const recordedItem = buildHistoryItem(recordedInstance, [record], NOW);

function applyDeviceData(
  serverItem,
  status,
  cachedInstances = { [instance.id]: instance },
) {
  const filter = { from: DEFAULT_DATE, to: DEFAULT_DATE, status };
  const serverResult = buildHistory([serverItem], filter, NOW);
  const device = {
    instances: [recordedInstance],
    cachedInstances,
    recordsByInstanceId: { [instance.id]: [record] },
  };
  return updateHistory(
    serverResult,
    listDeviceUpdates(serverResult.items, device, NOW),
    filter,
    NOW,
  );
}

it.each([
  [undefined, 1],
  ['completed', 1],
  ['missed', 0],
])(
  'counts an unsynced on-time record as completed for status %s',
  (status, itemCount) => {
    const { totals, items } = applyDeviceData(missedItem, status);

    expect(totals).toMatchObject({ completedCount: 1, missedCount: 0 });
    expect(items).toHaveLength(itemCount);
  },
);

it('removes the miss of an instance that the device generated itself', () => {
  expect(applyDeviceData(missedItem, 'completed', {}).totals.missedCount).toBe(
    0,
  );
});

it('counts a record once when the server has it but the response was lost', () => {
  expect(applyDeviceData(recordedItem, undefined).totals.completedCount).toBe(
    1,
  );
});
