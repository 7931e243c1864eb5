import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { ApiClient } from './apiClient';
import { type ApiFailure, toApiFailure } from './apiFailure';

const sendQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  config,
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.sendRequest({ ...config, signal }) };
  } catch (error) {
    return { error: toApiFailure(error) };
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
