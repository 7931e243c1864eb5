import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/trivet',
  SMTP_URL: 'smtps://mail.caterer.example',
  MAIL_FROM: 'Trivet <trivet@caterer.example>',
  PUBLIC_URL: 'https://trivet.caterer.example/',
  TOKEN_SECRET: 'x'.repeat(32),
};

describe('readSettings', () => {
  it('applies defaults to unset and empty variables', () => {
    expect(readSettings({ ...environment, PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      trustProxy: 'loopback',
      ssoIssuerHosts: ['login.microsoftonline.com', 'accounts.google.com'],
    });
  });

  it.each(Object.keys(environment))('names %s when all are missing', name => {
    expect(() => readSettings({})).toThrow(`${name} is required`);
  });

  it.each([
    ['DATABASE_URL', 'localhost'],
    ['SMTP_URL', 'https://mail.caterer.example'],
    ['MAIL_FROM', 'Trivet'],
    ['PUBLIC_URL', 'trivet.caterer.example'],
    ['TOKEN_SECRET', 'x'.repeat(31)],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'nginx'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => readSettings({ ...environment, [name]: value })).toThrow(
      `${name} must`,
    );
  });

  it.each([
    ['2', 2],
    ['false', false],
    ['loopback, 192.0.2.0/24', 'loopback, 192.0.2.0/24'],
  ])('reads TRUST_PROXY "%s" as %p', (value, expected) => {
    expect(
      readSettings({ ...environment, TRUST_PROXY: value }).trustProxy,
    ).toBe(expected);
  });
});
