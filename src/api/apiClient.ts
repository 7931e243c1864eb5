import type { SessionResponse } from '@trivet/domain';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Services } from '../services/Services';
import { toApiFailure } from './apiFailure';
import {
  createTokenManager,
  type SessionEndReason,
  throwIfAborted,
} from './tokenManager';

const REQUEST_TIMEOUT_MS = 15_000;
/** For photos and reports: 2 MB in 15 s would need 1.1 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export type ApiClient = ReturnType<typeof createApiClient>;

/** A captive portal responds 200 with HTML, which must not count as a success. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  const isJson = typeof response.data === 'object' && response.data !== null;
  if (response.status !== 204 && !isJson) {
    throw new AxiosError(
      `Expected a JSON body with status ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return response;
}

export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'secureStorage'>,
  onSessionEnded: (reason: SessionEndReason) => void,
) {
  const httpClient = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  httpClient.interceptors.response.use(requireJsonBody);

  async function sendPublicRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    return (await httpClient.request<Body>(config)).data;
  }

  const tokenManager = createTokenManager({
    secureStorage: services.secureStorage,
    onSessionEnded,
    requestTokens: (refreshToken, signal) =>
      sendPublicRequest<SessionResponse>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
        signal,
      }),
  });

  /**
   * Sends the access token. A 401 causes one refresh and retry. Only a rejected
   * refresh ends the session: a new token can expire while the app is suspended.
   */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    isRetry = false,
  ): Promise<Body> {
    throwIfAborted(config.signal);
    const accessToken = await tokenManager.getAccessToken();
    try {
      return await sendPublicRequest<Body>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });
    } catch (error) {
      if (isRetry || toApiFailure(error).status !== 401) {
        throw error;
      }
      tokenManager.invalidateAccessToken(accessToken);
      return sendRequest(config, true);
    }
  }

  return { sendRequest, sendPublicRequest, tokenManager };
}
