import { redactError } from './redactError';

it.each([
  ["No account for sam.o'neil@school.example", 'No account for [email]'],
  ['{"email":"siân@ysgol.example"}', '{"email":"[email]"}'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [token]'],
  ['Invalid eyJhbGciOiJIUzI1NiJ9.e30.c2ln', 'Invalid [token]'],
  [`Unknown ${'Zm9v_-'.repeat(7)}`, 'Unknown [token]'],
  ['Code 048213 expired', 'Code [code] expired'],
  [
    'com.trivet.app://sso?code=abc&state=1 failed',
    'com.trivet.app://sso?[query] failed',
  ],
  [
    'Request failed with status code 500',
    'Request failed with status code 500',
  ],
])('converts %p to %p', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

it('redacts the message in the stack and keeps the frames', () => {
  const frame = '    at verifyCode (address at index.android.bundle:1:482913)';
  const error = new TypeError('Code 048213 expired');
  error.stack = `TypeError: Code 048213 expired\n${frame}`;

  expect(redactError(error).stack).toBe(
    `TypeError: Code [code] expired\n${frame}`,
  );
});

it('drops the request attached to an axios error', () => {
  const error = Object.assign(new Error('Network Error'), {
    config: { data: 'secret' },
  });

  expect(redactError(error)).not.toHaveProperty('config');
});

it('converts a thrown string to an Error', () => {
  expect(redactError('failed')).toEqual(new Error('failed'));
});

it('leaves no part of an address that truncation cuts', () => {
  const message = `${'word '.repeat(198)}samantha.price@school.example`;

  expect(redactError(new Error(message)).message).not.toContain('samantha');
});
