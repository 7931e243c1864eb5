import {
  type SyncResponse,
  type UploadRequest,
  uploadResponseSchema,
  type UploadResult,
} from '@trivet/domain';
import { AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { ApiClient } from './apiClient';

type SyncQuery = {
  since: string | null;
  siteIds: string[];
  deviceId: string;
  activeSiteId: string | undefined;
};

export async function getSyncPage(
  apiClient: ApiClient,
  query: SyncQuery,
  signal: AbortSignal,
): Promise<SyncResponse> {
  const params = { ...query, siteIds: query.siteIds.join(',') };
  const page = await apiClient.sendRequest<SyncResponse>({
    url: '/sync',
    params,
    signal,
  });
  if (typeof page.cursor !== 'string') {
    throw new AxiosError(
      'GET /sync returned a body without cursor',
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return page;
}

/** Resolves with the per-record results, which accompany status 200, 409 and 422 alike. */
export async function postRecords(
  apiClient: ApiClient,
  request: UploadRequest,
  options: Pick<AxiosRequestConfig, 'signal' | 'timeout'>,
): Promise<UploadResult[]> {
  const body = await apiClient
    .sendRequest({ ...options, method: 'POST', url: '/records', data: request })
    .catch(error => {
      if (isAxiosError(error) && error.response?.data?.results) {
        return error.response.data;
      }
      throw error;
    });
  const response = uploadResponseSchema.safeParse(body);
  if (!response.success) {
    throw new AxiosError(
      'POST /records returned a body without valid results',
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return response.data.results;
}
