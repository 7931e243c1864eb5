import {
  buildCheckRecord,
  buildCorrectiveActionInput,
  buildInstance,
  buildRecordUpload,
  createId,
} from '../../__tests__/support/builders';
import { groupInstanceRecords, mergeInstances } from './mergeLocalData';

function buildEntry(outcome, uploadFields = {}) {
  return {
    status: 'pending',
    fieldErrors: {},
    timezone: 'Europe/London',
    upload: buildRecordUpload(uploadFields),
    context: { outcome, serverTime: null, flags: [] },
  };
}

it('includes the re-check of a queued fail whose own instance is left out', () => {
  const entry = buildEntry('fail', {
    correctiveAction: buildCorrectiveActionInput({
      recheckDueAt: '2028-01-10T10:30:00.000Z',
    }),
  });

  const instances = mergeInstances(
    {
      generatedInstances: [],
      entries: [entry],
      cachedInstances: [],
      coolingDrafts: [],
    },
    ({ localDate }) => localDate === '2028-01-10',
  );

  expect(instances).toMatchObject([{ recheckOfRecordId: entry.upload.id }]);
});

it('groups the cached and queued records of only the given instances', () => {
  const { id } = buildInstance();
  const otherInstance = buildInstance({ id: createId() });

  const groups = groupInstanceRecords([id], {
    cachedRecords: [buildCheckRecord({ outcome: 'fail' })],
    entries: [
      buildEntry('pass'),
      buildEntry('pass', { instance: otherInstance }),
    ],
  });

  expect([...groups]).toMatchObject([
    [id, [{ outcome: 'fail' }, { outcome: 'pass' }]],
  ]);
});
