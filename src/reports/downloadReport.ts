import { getReportFileName, type ReportQuery } from '@trivet/domain';
import axios from 'axios';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import type { DownloadRequest, DownloadResult } from '../services/Files';
import type { AppThunk } from '../store/types';

/** Downloads to a file, and refreshes the access token once on a 401. */
export function downloadReport(
  siteName: string,
  query: ReportQuery,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<DownloadResult>> {
  return async (
    _dispatch,
    _getState,
    { apiClient, services, syncScheduler },
  ) => {
    const { tokenManager } = apiClient;
    const requestFile = (accessToken: string) =>
      services.files.downloadFile({
        ...options,
        url: axios.getUri({
          baseURL: services.apiUrl,
          url: '/reports',
          params: query,
        }),
        accessToken,
        fileName: getReportFileName(siteName, query),
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });

    const accessToken = await tokenManager.getAccessToken();
    let result = await requestFile(accessToken);
    if (result.status === 'http_error' && result.httpStatus === 401) {
      tokenManager.invalidateAccessToken(accessToken);
      result = await requestFile(await tokenManager.getAccessToken());
    }
    if (result.status === 'http_error') {
      // The user's role or sites may have changed, and the pull brings them.
      syncScheduler.requestSync();
    }
    return result;
  };
}
