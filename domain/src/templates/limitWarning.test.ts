import { getStarterContent, STARTER_KEYS } from '../starters/library';
import { getLimitWarning } from './limitWarning';

it.each([
  ['fridge', 0, 8, null],
  ['fridge', 0, 50, 'warm_fridge'],
  ['freezer', null, 18, 'thawed_freezer'],
  ['freezer', -18, null, 'thawed_freezer'],
  ['hot_holding', null, 63, 'cool_food'],
  ['cooking', 7.5, null, 'cool_food'],
  ['other', null, 18, null],
] as const)(
  'for category %s with minC %s and maxC %s returns %s',
  (category, minC, maxC, expected) => {
    expect(getLimitWarning({ type: 'temperature', category, minC, maxC })).toBe(
      expected,
    );
  },
);

it.each(STARTER_KEYS)('returns null for starter %s', key => {
  expect(getLimitWarning(getStarterContent(key))).toBeNull();
});
