import { ssoInputSchema, validateInput } from '@trivet/domain';
import {
  getPromptParameters,
  isIssuerAllowed,
  readProviderAccount,
} from './providerRules';

const TENANT_ID = '3f2c1a9e-5b7d-4e60-8a14-c2d9e0b7f651';
const EMAIL = 'sam@school.example';
const ENTRA = {
  provider: 'entra',
  tenantId: TENANT_ID,
  clientId: 'client',
} as const;
const GOOGLE = {
  provider: 'google',
  hostedDomain: 'school.example',
  clientId: 'client',
} as const;

describe('isIssuerAllowed', () => {
  const settings = {
    ssoIssuerHosts: [
      'login.microsoftonline.com',
      'accounts.google.com',
      'login.example',
    ],
    allowsHttpIssuer: false,
  };

  it.each([ENTRA, GOOGLE])('returns true for $provider', sso => {
    expect(isIssuerAllowed(settings, sso)).toBe(true);
  });

  it.each([
    [true, 'https://login.example/realms/school'],
    [false, 'http://login.example'],
    [false, 'https://login.example.other.example'],
    [false, 'https://login.example/.well-known/openid-configuration'],
    [false, 'https://login.microsoftonline.com/common/v2.0'],
    [false, 'https://accounts.google.com'],
    [false, 'https://['],
  ])('returns %s for the generic issuer %s', (expected, issuer) => {
    expect(
      isIssuerAllowed(settings, {
        provider: 'oidc',
        issuer,
        clientId: 'client',
      }),
    ).toBe(expected);
  });
});

it.each(['common', 'organizations', `${TENANT_ID}/../common`])(
  'rejects the Entra tenantId %s',
  tenantId => {
    expect(validateInput(ssoInputSchema, { ...ENTRA, tenantId })).toMatchObject(
      {
        fieldErrors: { tenantId: 'invalid_tenant_id' },
      },
    );
  },
);

describe('getPromptParameters', () => {
  it('asks Entra for a new login', () => {
    expect(getPromptParameters(ENTRA)).toEqual({
      prompt: 'login',
      max_age: '0',
    });
  });

  it("asks Google for a choice among the domain's accounts", () => {
    expect(getPromptParameters(GOOGLE)).toEqual({
      prompt: 'select_account',
      hd: 'school.example',
    });
  });
});

describe('readProviderAccount for Entra', () => {
  const claims = { sub: 'pairwise', oid: 'object-id', tid: TENANT_ID };

  it('identifies the account by oid', () => {
    expect(readProviderAccount(ENTRA, claims)?.subject).toBe('object-id');
  });

  it('refuses another tenant', () => {
    expect(
      readProviderAccount(ENTRA, { ...claims, tid: 'other' }),
    ).toBeUndefined();
  });

  it.each([
    [{ preferred_username: 'Sam@School.example' }, [EMAIL]],
    [{ preferred_username: EMAIL, idp: 'https://guest.example' }, []],
    [{ email: EMAIL }, []],
    [{ email: EMAIL, xms_edov: true }, [EMAIL]],
  ])('reads %j as the verified addresses %j', (emailClaims, expected) => {
    expect(
      readProviderAccount(ENTRA, { ...claims, ...emailClaims })?.verifiedEmails,
    ).toEqual(expected);
  });
});

describe('readProviderAccount for Google', () => {
  const claims = { sub: '1084', email: EMAIL, email_verified: true };

  it('accepts an account of the Workspace domain', () => {
    expect(
      readProviderAccount(GOOGLE, { ...claims, hd: 'school.example' }),
    ).toEqual({
      subject: '1084',
      verifiedEmails: [EMAIL],
    });
  });

  it.each([undefined, 'other.example'])(
    'refuses an account whose hd is %s',
    hd => {
      expect(readProviderAccount(GOOGLE, { ...claims, hd })).toBeUndefined();
    },
  );
});
