import type { SessionResponse } from '@trivet/domain';
import { CanceledError } from 'axios';
import type { SecureStorage } from '../services/SecureStorage';
import { toApiFailure } from './apiFailure';

const REFRESH_TOKEN_KEY = 'refreshToken';

type Tokens = Pick<SessionResponse, 'accessToken' | 'refreshToken'>;

export type SessionEndReason = 'expired' | 'deactivated';

type Dependencies = {
  secureStorage: SecureStorage;
  requestTokens: (refreshToken: string) => Promise<Tokens>;
  onSessionEnded: (reason: SessionEndReason) => void;
};

export type TokenManager = ReturnType<typeof createTokenManager>;

/** Keeps the refresh token in secure storage and the access token in memory. */
export function createTokenManager({
  secureStorage,
  requestTokens,
  onSessionEnded,
}: Dependencies) {
  let accessToken: string | null = null;
  let pendingRefresh: Promise<string> | null = null;
  /** Increases at each sign-in and sign-out, which invalidates a refresh in flight. */
  let sessionNumber = 0;

  function resetSession(): void {
    sessionNumber += 1;
    accessToken = null;
  }

  async function storeTokens(tokens: Tokens): Promise<void> {
    accessToken = tokens.accessToken;
    await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
  }

  async function rotateTokens(): Promise<string> {
    const initialSessionNumber = sessionNumber;
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) {
      onSessionEnded('expired');
      throw new CanceledError('No refresh token is stored');
    }

    const tokens = await requestTokens(refreshToken).catch(error => {
      const { status } = toApiFailure(error);
      if (
        sessionNumber === initialSessionNumber &&
        (status === 401 || status === 403)
      ) {
        onSessionEnded(status === 403 ? 'deactivated' : 'expired');
      }
      throw error;
    });
    if (sessionNumber !== initialSessionNumber) {
      throw new CanceledError('The session ended during the token refresh');
    }
    await storeTokens(tokens);
    return tokens.accessToken;
  }

  return {
    /** Refreshes when there is no access token. Concurrent callers share one refresh. */
    async getAccessToken(): Promise<string> {
      if (accessToken !== null) {
        return accessToken;
      }
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },

    /** Drops a token that got a 401, unless a refresh has replaced it already. */
    invalidateAccessToken(rejectedToken: string): void {
      if (accessToken === rejectedToken) {
        accessToken = null;
      }
    },

    getRefreshToken: () => secureStorage.getItem(REFRESH_TOKEN_KEY),

    async saveTokens(tokens: Tokens): Promise<void> {
      resetSession();
      await storeTokens(tokens);
    },

    async clearTokens(): Promise<void> {
      resetSession();
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
    },
  };
}
