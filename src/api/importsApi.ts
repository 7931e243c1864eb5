import type { CalendarImport, ImportKind, ImportResult } from '@trivet/domain';
import type { AxiosRequestConfig } from 'axios';
import { TRANSFER_TIMEOUT_MS } from './apiClient';
import { baseApi } from './baseApi';

function buildUpload(
  url: string,
  bytes: Uint8Array,
  params: object,
): AxiosRequestConfig {
  return {
    method: 'POST',
    url,
    params,
    data: bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: TRANSFER_TIMEOUT_MS,
  };
}

const importsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['User'] })
  .injectEndpoints({
    endpoints: builder => ({
      importCsv: builder.mutation<
        ImportResult,
        { kind: ImportKind; bytes: Uint8Array; dryRun: boolean }
      >({
        query: ({ kind, bytes, dryRun }) =>
          buildUpload(`/imports/${kind}`, bytes, { dryRun }),
        invalidatesTags: ['User'],
      }),
      readCalendar: builder.mutation<
        CalendarImport,
        { bytes: Uint8Array; timezone: string }
      >({
        query: ({ bytes, timezone }) =>
          buildUpload('/imports/site-closures', bytes, { timezone }),
      }),
    }),
  });

export const { useImportCsvMutation, useReadCalendarMutation } = importsApi;
