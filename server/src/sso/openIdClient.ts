import type { SsoSettings } from '@trivet/domain';
import * as openId from 'openid-client';
import { computeHash } from '../auth/hashing';
import type { Settings } from '../settings';
import {
  canForceLogin,
  getIssuer,
  getPromptParameters,
  isIssuerAllowed,
  type ProviderAccount,
  readProviderAccount,
} from './providerRules';

/** Below the app's own request timeout. */
const REQUEST_TIMEOUT_SECONDS = 10;

export const CALLBACK_PATH = '/auth/sso/callback';

export function getCallbackUrl({ publicUrl }: Settings): string {
  return publicUrl + CALLBACK_PATH;
}

/** Keyed with TOKEN_SECRET, so they are unguessable and need no storage. */
function deriveAttemptSecrets(settings: Settings, state: string) {
  return {
    nonce: computeHash(settings, 'sso-nonce', state),
    codeVerifier: computeHash(settings, 'sso-code-verifier', state),
  };
}

/** Every request to a provider starts here, so none is sent for a refused issuer. */
export async function discoverProvider(
  settings: Settings,
  sso: SsoSettings,
  clientSecret?: string,
): Promise<openId.Configuration> {
  const issuer = getIssuer(sso);
  if (!isIssuerAllowed(settings, sso)) {
    throw new Error(`SSO_ISSUER_HOSTS does not allow the issuer ${issuer}`);
  }
  return openId.discovery(
    new URL(issuer),
    sso.clientId,
    clientSecret,
    undefined,
    {
      timeout: REQUEST_TIMEOUT_SECONDS,
      execute: settings.allowsHttpIssuer ? [openId.allowInsecureRequests] : [],
    },
  );
}

export async function buildAuthorizationUrl(
  settings: Settings,
  sso: SsoSettings,
  { email, state }: { email: string; state: string },
): Promise<string> {
  const { nonce, codeVerifier } = deriveAttemptSecrets(settings, state);
  return openId.buildAuthorizationUrl(await discoverProvider(settings, sso), {
    ...getPromptParameters(sso),
    redirect_uri: getCallbackUrl(settings),
    scope: 'openid email profile',
    login_hint: email,
    state,
    nonce,
    code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

type Callback = {
  queryString: string;
  state: string;
  attemptAgeSeconds: number;
};

/** Redeems the authorization code in `queryString`, and throws unless the state, nonce and ID token are valid. */
export async function fetchProviderAccount(
  settings: Settings,
  sso: SsoSettings,
  clientSecret: string,
  { queryString, state, attemptAgeSeconds }: Callback,
): Promise<ProviderAccount | undefined> {
  const { nonce, codeVerifier } = deriveAttemptSecrets(settings, state);
  const configuration = await discoverProvider(settings, sso, clientSecret);
  const tokens = await openId.authorizationCodeGrant(
    configuration,
    new URL(getCallbackUrl(settings) + queryString),
    {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: codeVerifier,
      // The browser's user can remove `prompt`, so `auth_time` must show a login during this attempt.
      maxAge: canForceLogin(sso) ? attemptAgeSeconds : undefined,
    },
  );
  const claims = tokens.claims();
  if (!claims) {
    throw new Error('The token response has no ID token');
  }
  // The standard lets a provider return the email claims from UserInfo alone.
  const needsUserInfo =
    sso.provider === 'oidc' && claims.email_verified === undefined;
  return readProviderAccount(
    sso,
    needsUserInfo
      ? await openId.fetchUserInfo(
          configuration,
          tokens.access_token,
          claims.sub,
        )
      : claims,
  );
}
