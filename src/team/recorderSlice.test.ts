import { sessionEnded } from '../auth/sessionSlice';
import { recorderActed, recorderSlice } from './recorderSlice';

const state = {
  selection: {
    siteId: 'site',
    teamMemberId: 'member',
    lastActiveAt: '2027-01-11T10:00:00Z',
  },
};

it('extends a selection on activity before the idle timeout', () => {
  const { selection } = recorderSlice.reducer(
    state,
    recorderActed('2027-01-11T10:14:59Z'),
  );

  expect(selection?.lastActiveAt).toBe('2027-01-11T10:14:59Z');
});

it('does not extend an expired selection', () => {
  expect(
    recorderSlice.reducer(state, recorderActed('2027-01-11T10:15:00Z')),
  ).toEqual(state);
});

it('clears the selection when the session ends', () => {
  expect(recorderSlice.reducer(state, sessionEnded(null)).selection).toBeNull();
});
