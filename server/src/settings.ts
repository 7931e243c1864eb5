import { APP_REDIRECT_URL } from '@trivet/domain';
import express from 'express';
import { z } from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;

type TrustProxy = boolean | number | string;

/** Express reads a hop count only from a number, and "all" or "none" only from a boolean. */
function parseTrustProxy(text: string): TrustProxy {
  if (text === 'true' || text === 'false') {
    return text === 'true';
  }
  return /^\d+$/.test(text) ? Number(text) : text;
}

function isValidTrustProxy(trustProxy: TrustProxy): boolean {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

const requiredSchema = z.string('is required');

const settingsSchema = z
  .object({
    DATABASE_URL: requiredSchema.regex(
      /^postgres(ql)?:\/\//,
      'must be a postgres:// URL',
    ),
    SMTP_URL: requiredSchema.pipe(
      z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
    ),
    MAIL_FROM: requiredSchema.regex(/\S@\S/, 'must contain an email address'),
    PUBLIC_URL: requiredSchema.pipe(
      z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }),
    ),
    TOKEN_SECRET: requiredSchema.min(
      MIN_TOKEN_SECRET_LENGTH,
      `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
    ),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65_535)
      .default(4000),
    TRUST_PROXY: z
      .string()
      .transform(parseTrustProxy)
      .refine(isValidTrustProxy, 'must be a value of Express\'s "trust proxy"')
      .default('loopback'),
    SSO_ISSUER_HOSTS: z
      .string()
      .default('login.microsoftonline.com,accounts.google.com'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    /** Has no trailing slash. */
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    tokenSecret: variables.TOKEN_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    ssoIssuerHosts: variables.SSO_ISSUER_HOSTS.split(',').map(host =>
      host.trim().toLowerCase(),
    ),
    // No variable or request sets these two; only an entry point can replace them.
    appRedirectUrl: APP_REDIRECT_URL,
    allowsHttpIssuer: false,
  }));

export type Settings = z.output<typeof settingsSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')} ${message}`,
    );
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}
