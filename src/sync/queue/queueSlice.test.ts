import { entriesRemoved, entriesStored, queueSlice } from './queueSlice';

const FIRST_ENTRY = { sequenceNumber: 1, upload: { id: 'first' } };
const SECOND_ENTRY = { sequenceNumber: 2, upload: { id: 'second' } };

function reduceActions(...actions) {
  return actions.reduce(queueSlice.reducer, undefined);
}

it('keeps the position of an entry that is stored again', () => {
  const rejectedEntry = { ...FIRST_ENTRY, status: 'rejected' };

  const state = reduceActions(
    entriesStored([FIRST_ENTRY, SECOND_ENTRY]),
    entriesStored([rejectedEntry]),
  );

  expect(state.orderedEntries).toEqual([rejectedEntry, SECOND_ENTRY]);
});

it('does not reuse the sequence number of a removed entry', () => {
  const state = reduceActions(
    entriesStored([SECOND_ENTRY]),
    entriesRemoved([SECOND_ENTRY]),
    entriesStored([FIRST_ENTRY]),
  );

  expect(state.nextSequenceNumber).toBe(3);
});
