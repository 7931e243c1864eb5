import { Linking } from 'react-native';
import { buildLocalFailure } from '../api/apiFailure';
import { postSsoExchange, postSsoStart } from '../api/authApi';
import type { AppThunk } from '../store/types';
import { createPkcePair } from './pkce';
import { startSession } from './sessionThunks';

/** Stored, because Android can end the app's process while the user is in the browser. */
const ATTEMPT_KEY = 'ssoAttempt';

type SsoAttempt = { state: string; codeVerifier: string };

/** Does nothing unless this device has an attempt in progress. */
function completeSsoSignIn(callbackUrl: string): AppThunk {
  return async (dispatch, _getState, { services, apiClient }) => {
    const storedAttempt = await services.secureStorage.getItem(ATTEMPT_KEY);
    if (storedAttempt === null) {
      return;
    }
    await services.secureStorage.removeItem(ATTEMPT_KEY);
    const { state, codeVerifier }: SsoAttempt = JSON.parse(storedAttempt);

    // React Native's URL does not parse a custom scheme. A redirect can inherit the provider's fragment.
    const [, queryString = ''] = callbackUrl.split(/[?#]/);
    const query = new Map(new URLSearchParams(queryString));
    const code = query.get('code');
    if (!code || query.get('state') !== state) {
      throw buildLocalFailure('sso_failed');
    }
    await dispatch(
      startSession(await postSsoExchange(apiClient, { code, codeVerifier })),
    );
  };
}

/** Resolves without a session when the user closes the browser. */
export function signInWithSso(email: string): AppThunk {
  return async (dispatch, _getState, { services, apiClient }) => {
    const { secureStorage, signInBrowser } = services;
    const { codeVerifier, codeChallenge } = createPkcePair();
    const { authorizationUrl, state } = await postSsoStart(apiClient, {
      email,
      codeChallenge,
      isBrowserEphemeral: signInBrowser.isEphemeral,
    });
    const attempt: SsoAttempt = { state, codeVerifier };
    await secureStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));

    const result = await signInBrowser.openAuthSession(authorizationUrl);
    if (result.status === 'redirected') {
      await dispatch(completeSsoSignIn(result.callbackUrl));
    } else {
      await secureStorage.removeItem(ATTEMPT_KEY);
    }
  };
}

/** Completes an attempt whose redirect launched the app. */
export function resumeSsoSignIn(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const launchUrl = await Linking.getInitialURL();
    if (launchUrl?.startsWith(services.signInBrowser.redirectUrl)) {
      await dispatch(completeSsoSignIn(launchUrl));
    }
  };
}
