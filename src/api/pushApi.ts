import type { ApiClient } from './apiClient';

/** Resolves with the access token that the server accepted. */
export async function postPushRegistration(
  apiClient: ApiClient,
  deviceToken: string,
): Promise<string> {
  await apiClient.sendRequest({
    method: 'POST',
    url: '/push/registrations',
    data: { deviceToken },
  });
  return apiClient.tokenManager.getAccessToken();
}
