import type {
  CorrectiveAction,
  CorrectiveActionInput,
  RecordDetail,
  RecordEdit,
} from '@trivet/domain';
import { TRANSFER_TIMEOUT_MS } from './apiClient';
import { baseApi } from './baseApi';

type RecordRequest<Body> = { recordId: string; data: Body };

const recordsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getRecord: builder.query<RecordDetail, string>({
      query: recordId => ({ url: `/records/${recordId}` }),
      providesTags: ['Activity'],
    }),
    /** Returns a data URI. Loading by URL would bypass the token refresh and leave the photo in the system's image cache. */
    getPhotoUri: builder.query<string, string>({
      query: recordId => ({
        url: `/records/${recordId}/photo`,
        params: { encoding: 'base64' },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
      transformResponse: (photo: { contentType: string; base64: string }) =>
        `data:${photo.contentType};base64,${photo.base64}`,
    }),
    editRecord: builder.mutation<
      RecordDetail,
      RecordRequest<Partial<RecordEdit>>
    >({
      query: ({ recordId, data }) => ({
        method: 'PATCH',
        url: `/records/${recordId}`,
        data,
      }),
      invalidatesTags: ['Activity'],
    }),
    voidRecord: builder.mutation<
      RecordDetail,
      RecordRequest<{ reason: string }>
    >({
      query: ({ recordId, data }) => ({
        method: 'POST',
        url: `/records/${recordId}/void`,
        data,
      }),
      invalidatesTags: ['Activity'],
    }),
    addCorrectiveAction: builder.mutation<
      CorrectiveAction,
      RecordRequest<CorrectiveActionInput>
    >({
      query: ({ recordId, data }) => ({
        method: 'POST',
        url: `/records/${recordId}/corrective-actions`,
        data,
      }),
      invalidatesTags: ['Activity'],
    }),
  }),
});

export const {
  useGetRecordQuery,
  useGetPhotoUriQuery,
  useEditRecordMutation,
  useVoidRecordMutation,
  useAddCorrectiveActionMutation,
} = recordsApi;
