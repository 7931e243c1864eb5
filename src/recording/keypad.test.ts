import { applyKey, type KeypadKey } from './keypad';

it.each<[string, KeypadKey, string]>([
  ['', '3', '3'],
  ['0', '3', '3'],
  ['', '.', '0.'],
  ['−', '.', '−0.'],
  ['3.', '.', '3.'],
  ['5.0', '4', '5.04'],
  ['18.0', 'sign', '−18.0'],
  ['−18.0', 'sign', '18.0'],
  ['3.1', 'delete', '3.'],
  ['', 'delete', ''],
  ['123456', '7', '123456'],
])('changes "%s" with the %s key to "%s"', (text, key, expectedText) => {
  expect(applyKey(text, key)).toBe(expectedText);
});
