import type { CheckInstance, StartRequest } from '@trivet/domain';
import type { ApiClient } from './apiClient';

export async function postInstanceStart(
  apiClient: ApiClient,
  instance: CheckInstance,
  startedAt: string,
  signal: AbortSignal,
): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    url: `/instances/${instance.id}/start`,
    data: { startedAt, instance } satisfies StartRequest,
    signal,
  });
}
