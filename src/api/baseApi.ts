import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { ApiClient } from './apiClient';
import { type ApiFailure, toApiFailure } from './apiFailure';

export type QueryDependencies = {
  apiClient: ApiClient;
  syncScheduler: SyncScheduler;
  showFailure: (failure: ApiFailure) => void;
};

const sendQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  config,
  { extra, signal, type },
) => {
  const { apiClient, syncScheduler, showFailure } = extra as QueryDependencies;
  try {
    const data = await apiClient.sendRequest({ ...config, signal });
    if (type === 'mutation') {
      syncScheduler.requestSync();
    }
    return { data };
  } catch (error) {
    const failure = toApiFailure(error);
    if (failure.status === 403) {
      // The user's role has changed, and the pull brings the new one.
      showFailure(failure);
      syncScheduler.requestSync();
    }
    return { error: failure };
  }
};

/** Each resource module injects its endpoints here. A sync follows every successful mutation. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // Activity is invalidated whenever a sync brings changed instances, records or alerts.
  tagTypes: ['Activity'],
  endpoints: () => ({}),
});
