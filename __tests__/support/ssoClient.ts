import {
  calculatePKCECodeChallenge,
  randomPKCECodeVerifier,
} from 'openid-client';
import { createApiClient, requireStatus } from './apiClient';
import { logInAtProvider, type ProviderLogin } from './openIdProvider';
import type { ServerControls } from './serverControls';

/** Sends the app's side of single sign-on. */
export function createSsoClient(server: ServerControls) {
  const validVerifier = randomPKCECodeVerifier();

  async function startAttempt(email: string, otherFields = {}) {
    return createApiClient(server.url).post('/auth/sso/start', {
      email,
      codeChallenge: await calculatePKCECodeChallenge(validVerifier),
      ...otherFields,
    });
  }

  async function getAuthorizationUrl(email: string): Promise<string> {
    return requireStatus(await startAttempt(email), 200).authorizationUrl;
  }

  async function getDeepLink(
    email: string,
    login: Partial<ProviderLogin> = {},
  ) {
    return logInAtProvider(await getAuthorizationUrl(email), {
      email,
      ...login,
    });
  }

  function exchangeCode(deepLink: string, codeVerifier = validVerifier) {
    return createApiClient(server.url).post('/auth/sso/exchange', {
      code: new URL(deepLink).searchParams.get('code'),
      codeVerifier,
    });
  }

  async function signIn(email: string, login?: Partial<ProviderLogin>) {
    return exchangeCode(await getDeepLink(email, login));
  }

  return {
    startAttempt,
    getAuthorizationUrl,
    getDeepLink,
    exchangeCode,
    signIn,
  };
}
