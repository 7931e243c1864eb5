import type {
  BulkClosureInput,
  BulkClosureResult,
  ClosureGroup,
  ClosureGroupUpdate,
  Page,
} from '@trivet/domain';
import { baseApi } from './baseApi';

const siteClosuresApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['SiteClosure'] })
  .injectEndpoints({
    endpoints: builder => ({
      listClosureGroups: builder.query<Page<ClosureGroup>, void>({
        query: () => ({ url: '/site-closures/groups' }),
        providesTags: ['SiteClosure'],
      }),
      createClosures: builder.mutation<BulkClosureResult, BulkClosureInput>({
        query: data => ({ method: 'POST', url: '/site-closures/bulk', data }),
        invalidatesTags: ['SiteClosure'],
      }),
      updateClosureGroup: builder.mutation<void, ClosureGroupUpdate>({
        query: data => ({
          method: 'POST',
          url: '/site-closures/groups/update',
          data,
        }),
        invalidatesTags: ['SiteClosure'],
      }),
      deleteClosureGroup: builder.mutation<void, ClosureGroup>({
        query: data => ({
          method: 'POST',
          url: '/site-closures/groups/delete',
          data,
        }),
        invalidatesTags: ['SiteClosure'],
      }),
    }),
  });

export const {
  useListClosureGroupsQuery,
  useCreateClosuresMutation,
  useUpdateClosureGroupMutation,
  useDeleteClosureGroupMutation,
} = siteClosuresApi;
