import { readSettings, type Settings } from '../server/src/settings';

/** Settings for a loopback server. `variables` holds at least DATABASE_URL. */
export function buildDevSettings(variables: Record<string, string>): Settings {
  const settings = readSettings({
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Trivet <no-reply@trivet.example>',
    PUBLIC_URL: 'http://127.0.0.1',
    // Constant, so that sessions survive a restart.
    TOKEN_SECRET: 'development-only-token-secret-0123456789',
    SSO_ISSUER_HOSTS: '127.0.0.1',
    ...variables,
  });
  // The local OpenID provider has no certificate.
  return { ...settings, allowsHttpIssuer: true };
}
