import type {
  SessionResponse,
  SsoExchangeRequest,
  SsoStartRequest,
  SsoStartResponse,
  VerifyRequest,
} from '@trivet/domain';
import type { ApiClient } from './apiClient';

export function postCodeRequest(
  apiClient: ApiClient,
  email: string,
): Promise<void> {
  return apiClient.sendPublicRequest({
    method: 'POST',
    url: '/auth/request-code',
    data: { email },
  });
}

export function postVerification(
  apiClient: ApiClient,
  request: VerifyRequest,
): Promise<SessionResponse> {
  return apiClient.sendPublicRequest({
    method: 'POST',
    url: '/auth/verify',
    data: request,
  });
}

export function postSignOut(
  apiClient: ApiClient,
  refreshToken: string,
): Promise<void> {
  return apiClient.sendPublicRequest({
    method: 'POST',
    url: '/auth/sign-out',
    data: { refreshToken },
  });
}

export function postSsoStart(
  apiClient: ApiClient,
  request: SsoStartRequest,
): Promise<SsoStartResponse> {
  return apiClient.sendPublicRequest({
    method: 'POST',
    url: '/auth/sso/start',
    data: request,
  });
}

export function postSsoExchange(
  apiClient: ApiClient,
  request: SsoExchangeRequest,
): Promise<SessionResponse> {
  return apiClient.sendPublicRequest({
    method: 'POST',
    url: '/auth/sso/exchange',
    data: request,
  });
}
