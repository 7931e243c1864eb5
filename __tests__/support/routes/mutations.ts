import fc from 'fast-check';

export type Mutation = { path: string[]; value: unknown };

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\r\nBcc: b',
  '%',
  '\\',
  '\\u0000',
  '"',
  "'",
  '{a,b}',
  '$1',
  '=1+1',
  '<b>',
  '__proto__',
  'constructor',
  'İ'.repeat(200),
  '😀'.repeat(100),
  'x'.repeat(201),
  'x'.repeat(2001),
];
const NUMBERS = [
  0,
  -1,
  0.05,
  1e-7,
  8,
  150,
  -40,
  999.9,
  1440,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31),
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
];
const DATES = [
  '0000-00-00',
  '0001-01-01',
  '1900-01-01',
  '1970-01-01',
  '2027-02-29',
  '2027-03-28',
  '2027-13-01',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
  'infinity',
];
const TIMES = ['00:00', '01:30', '23:59', '24:00', '10:60', '9:00'];
const INSTANTS = DATES.flatMap(date =>
  ['00:00:00+23:59', '23:59:59.999999999-23:59', '23:59:60Z'].map(
    time => `${date}T${time}`,
  ),
);
const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  {},
  [[]],
  [null],
  { toString: 1 },
  { length: 2 ** 32 },
];

/** Values of the same kind as `value`, which are the likeliest to pass schema validation. */
function listSimilarValues(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return [[], [...value, ...value], Array(101).fill(value[0])];
  }
  if (typeof value !== 'string') {
    return typeof value === 'number' ? NUMBERS : [!value, ...NUMBERS, ...TEXTS];
  }
  if (/^{\w+Id}$/.test(value)) {
    return [
      '00000000-0000-0000-0000-000000000000',
      'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
      '{recordId}',
      '{instanceId}',
      '{coolingInstanceId}',
      '{coolingTemplateId}',
    ];
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return value.includes('T') ? INSTANTS : DATES;
  }
  return /^\d\d:\d\d$/.test(value) ? TIMES : [...TEXTS, `${value}\0`];
}

function listNodes(value: unknown, path: string[] = []): Mutation[] {
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, child]) => [
      { path: [...path, key], value: child },
      ...listNodes(child, [...path, key]),
    ],
  );
}

export function countFields(input: object): number {
  return listNodes(input).length;
}

/** Replaces or removes one field of `input`, at any depth. */
export function buildMutationArbitrary(input: object): fc.Arbitrary<Mutation> {
  return fc.constantFrom(...listNodes(input)).chain(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...listSimilarValues(value)) },
        fc.constantFrom(...WRONG_TYPES),
        fc.constantFrom(...TEXTS, ...NUMBERS),
      ),
    }),
  );
}

export function applyMutation<Input>(
  input: Input,
  { path, value }: Mutation,
): Input {
  const result = structuredClone(input);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], result);
  parent[path.at(-1)] = value;
  return result;
}
