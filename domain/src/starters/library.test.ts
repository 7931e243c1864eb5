import { getStarterContent, STARTER_KEYS } from './library';

it.each(STARTER_KEYS)('gives starter %s preset corrective actions', key => {
  expect(getStarterContent(key).correctiveOptions).not.toEqual([]);
});

it.each([
  ['fridge', 0, 5],
  ['saladBar', null, 8],
  ['freezer', null, -18],
  ['chilledDelivery', null, 8],
  ['frozenDelivery', null, -15],
  ['cooking', 75, null],
  ['reheating', 75, null],
  ['reheatingScotland', 82, null],
  ['hotHolding', 63, null],
  ['probeIced', -1, 1],
  ['probeBoiling', 99, 101],
] as const)('gives starter %s minC %s and maxC %s', (key, minC, maxC) => {
  expect(getStarterContent(key)).toMatchObject({ minC, maxC });
});
