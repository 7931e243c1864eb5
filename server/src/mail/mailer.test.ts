import { requiresTls } from './mailer';

it.each([
  ['smtp://user:password@mail.caterer.example:587', true],
  ['smtp://relay', true],
  ['smtp://relay?requireTLS=false', false],
  ['smtp://localhost', false],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://[::1]', false],
])('requiresTls(%s) returns %s', (smtpUrl, expected) => {
  expect(requiresTls(smtpUrl)).toBe(expected);
});
