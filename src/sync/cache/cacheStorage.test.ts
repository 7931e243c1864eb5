import {
  buildCheckRecord,
  buildInstance,
  createId,
} from '../../../__tests__/support/builders';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { readCache, removeRows, writePull } from './cacheStorage';

const CHECK_COUNT = 400;
const instances = Array.from({ length: CHECK_COUNT }, () =>
  buildInstance({ id: createId() }),
);
const { siteId } = instances[0];
const records = instances.map(({ id }) =>
  buildCheckRecord({ id: createId(), instanceId: id, siteId }),
);
const lastRecordPrefix = `cache/${siteId}/records/${instances.at(-1)!.id}`;

function buildPull(cursor: string, pages = [{ instances, records }]) {
  const metadata = { cursor, siteIds: [siteId], organisation: {} as never };
  return { metadata, pages, isFullSnapshot: false };
}

async function readAfterInterruptedPull() {
  const storage = createFakeStorage();
  await writePull(storage, buildPull('first', []));
  storage.failNextWrite(lastRecordPrefix);
  await expect(writePull(storage, buildPull('second'))).rejects.toThrow();
  return readCache(storage, siteId);
}

async function readAfterInterruptedEviction() {
  const storage = createFakeStorage();
  await writePull(storage, buildPull('first'));
  storage.failNextWrite(lastRecordPrefix);
  await expect(removeRows(storage, { instances, records })).rejects.toThrow();
  return readCache(storage, siteId);
}

it.each([
  ['pull', readAfterInterruptedPull],
  ['eviction', readAfterInterruptedEviction],
])(
  'holds only whole checks after an interrupted %s',
  async (_operation, readInterruptedCache) => {
    const { rows } = await readInterruptedCache();

    expect(rows.records!.map(({ instanceId }) => instanceId)).toEqual(
      rows.instances!.map(({ id }) => id),
    );
  },
);

it('keeps the previous cursor after an interrupted pull', async () => {
  expect((await readAfterInterruptedPull()).metadata?.cursor).toBe('first');
});
