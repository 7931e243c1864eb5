import type { SessionResponse } from '@trivet/domain';
import { CanceledError, type GenericAbortSignal } from 'axios';
import type { SecureStorage } from '../services/SecureStorage';
import { toApiFailure } from './apiFailure';

const REFRESH_TOKEN_KEY = 'refreshToken';

type Tokens = Pick<SessionResponse, 'accessToken' | 'refreshToken'>;

export type SessionEndReason = 'expired' | 'deactivated';

type Dependencies = {
  secureStorage: SecureStorage;
  requestTokens: (refreshToken: string, signal: AbortSignal) => Promise<Tokens>;
  onSessionEnded: (reason: SessionEndReason) => void;
};

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: GenericAbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CanceledError('The request was aborted');
  }
}

/** Keeps the refresh token in secure storage and the access token in memory. */
export function createTokenManager({
  secureStorage,
  requestTokens,
  onSessionEnded,
}: Dependencies) {
  let accessToken: string | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let refreshController = new AbortController();

  function abortRefresh(): void {
    refreshController.abort();
    refreshController = new AbortController();
  }

  function resetSession(): void {
    abortRefresh();
    accessToken = null;
  }

  async function storeTokens(tokens: Tokens): Promise<void> {
    accessToken = tokens.accessToken;
    await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
  }

  async function rotateTokens(): Promise<string> {
    const { signal } = refreshController;
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    throwIfAborted(signal);
    if (refreshToken === null) {
      onSessionEnded('expired');
      throw new CanceledError('No refresh token is stored');
    }

    const tokens = await requestTokens(refreshToken, signal).catch(error => {
      const { status } = toApiFailure(error);
      if (status === 401 || status === 403) {
        onSessionEnded(status === 403 ? 'deactivated' : 'expired');
      }
      throw error;
    });
    throwIfAborted(signal);
    await storeTokens(tokens);
    return tokens.accessToken;
  }

  return {
    abortRefresh,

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
