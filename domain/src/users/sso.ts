import { z } from 'zod';
import { reportCode } from '../validation/fieldErrors';
import {
  emailSchema,
  nameSchema,
  optionalNoteSchema,
} from '../validation/fields';

/** The scheme is registered in AndroidManifest.xml and Info.plist. */
export const APP_REDIRECT_URL = 'com.trivet.app://sso';

export const SSO_PROVIDERS = ['entra', 'google', 'oidc'] as const;

/** An issuer has no credentials, query or fragment. */
const ISSUER_URL = /^https?:\/\/[^\s@?#\\]+$/;

const clientFields = {
  clientId: nameSchema,
  /** Null keeps the stored secret. */
  clientSecret: optionalNoteSchema,
};

export const ssoInputSchema = z.discriminatedUnion('provider', [
  z.object({
    ...clientFields,
    provider: z.literal('entra'),
    // A GUID names one tenant, whereas `common` would admit every tenant.
    tenantId: nameSchema
      .toLowerCase()
      .regex(z.regexes.guid, reportCode('invalid_tenant_id')),
  }),
  z.object({
    ...clientFields,
    provider: z.literal('google'),
    hostedDomain: nameSchema
      .toLowerCase()
      .regex(z.regexes.domain, reportCode('invalid_domain')),
  }),
  z.object({
    ...clientFields,
    provider: z.literal('oidc'),
    issuer: nameSchema.regex(ISSUER_URL, reportCode('invalid_url')),
  }),
]);
export type SsoInput = z.output<typeof ssoInputSchema>;

type WithoutSecret<Input> = Input extends unknown
  ? Omit<Input, 'clientSecret'>
  : never;
export type SsoSettings = WithoutSecret<SsoInput>;

/** The field that identifies the organisation at each provider. */
export const SSO_TENANT_FIELDS = {
  entra: 'tenantId',
  google: 'hostedDomain',
  oidc: 'issuer',
} as const;

export const ssoStartRequestSchema = z.object({
  email: emailSchema,
  /** The S256 challenge of RFC 7636. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  /** True when the browser deletes the provider's cookies after the sign-in. */
  isBrowserEphemeral: z.boolean().default(false),
});
export type SsoStartRequest = z.output<typeof ssoStartRequestSchema>;
export type SsoStartResponse = { authorizationUrl: string; state: string };

export const ssoExchangeRequestSchema = z.object({
  code: nameSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type SsoExchangeRequest = z.output<typeof ssoExchangeRequestSchema>;
