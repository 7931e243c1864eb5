export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', '.'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number] | 'delete';

const MINUS_SIGN = '−';
/** Longer than any valid reading, so that an extra digit shows an error and is never dropped silently. */
const MAX_UNSIGNED_LENGTH = 6;

export function applyKey(text: string, key: KeypadKey): string {
  const sign = text.startsWith(MINUS_SIGN) ? MINUS_SIGN : '';
  const unsignedText = text.slice(sign.length);

  switch (key) {
    case 'delete':
      return text.slice(0, -1);
    case 'sign':
      return sign ? unsignedText : MINUS_SIGN + unsignedText;
    case '.':
      return unsignedText.includes('.')
        ? text
        : `${sign}${unsignedText || '0'}.`;
    default:
      if (unsignedText === '0') {
        return sign + key;
      }
      return unsignedText.length < MAX_UNSIGNED_LENGTH ? text + key : text;
  }
}
