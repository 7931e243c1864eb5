import type { SsoSettings } from '@trivet/domain';
import type { Settings } from '../settings';

const ENTRA_HOST = 'login.microsoftonline.com';
const GOOGLE_HOST = 'accounts.google.com';

type Claims = { sub: string; [name: string]: unknown };

export type ProviderAccount = {
  subject: string;
  /** In lower case. They are used only to bind `subject` at the first sign-in. */
  verifiedEmails: string[];
};

export function getIssuer(sso: SsoSettings): string {
  switch (sso.provider) {
    case 'entra':
      return `https://${ENTRA_HOST}/${sso.tenantId}/v2.0`;
    case 'google':
      return `https://${GOOGLE_HOST}`;
    case 'oidc':
      return sso.issuer;
  }
}

export function isIssuerAllowed(
  settings: Pick<Settings, 'ssoIssuerHosts' | 'allowsHttpIssuer'>,
  sso: SsoSettings,
): boolean {
  const issuer = getIssuer(sso);
  if (!URL.canParse(issuer)) {
    return false;
  }
  const { protocol, hostname, pathname } = new URL(issuer);
  // These hosts serve every tenant, so they need their own provider's claim checks.
  const skipsTenantChecks =
    sso.provider === 'oidc' && [ENTRA_HOST, GOOGLE_HOST].includes(hostname);
  return (
    settings.ssoIssuerHosts.includes(hostname) &&
    (protocol === 'https:' || settings.allowsHttpIssuer) &&
    !skipsTenantChecks &&
    // Given the discovery document's own URL, openid-client does not validate the issuer.
    !pathname.includes('/.well-known/')
  );
}

/** Google ignores requests for re-authentication, so its cookie alone signs a person in. */
export function canForceLogin(sso: SsoSettings): boolean {
  return sso.provider !== 'google';
}

/** A shared device's browser can hold the previous user's session with the provider. */
export function getPromptParameters(sso: SsoSettings): Record<string, string> {
  return sso.provider === 'google'
    ? { prompt: 'select_account', hd: sso.hostedDomain }
    : { prompt: 'login', max_age: '0' };
}

function toEmailList(...claimValues: unknown[]): string[] {
  return claimValues
    .filter(value => typeof value === 'string')
    .map(email => email.toLowerCase());
}

/** Returns undefined for an account outside the organisation's tenant or Workspace domain. */
export function readProviderAccount(
  sso: SsoSettings,
  claims: Claims,
): ProviderAccount | undefined {
  if (sso.provider === 'entra') {
    if (claims.tid !== sso.tenantId || typeof claims.oid !== 'string') {
      return undefined;
    }
    const isGuest = claims.idp !== undefined && claims.idp !== claims.iss;
    return {
      // Unlike `sub`, `oid` survives a new app registration.
      subject: claims.oid,
      // A member's sign-in name is at a verified domain. `email` can be any address, unless `xms_edov` confirms its domain.
      verifiedEmails: toEmailList(
        !isGuest && claims.preferred_username,
        claims.xms_edov === true && claims.email,
      ),
    };
  }
  if (sso.provider === 'google' && claims.hd !== sso.hostedDomain) {
    return undefined;
  }
  return {
    subject: claims.sub,
    verifiedEmails: toEmailList(claims.email_verified === true && claims.email),
  };
}
