import type { Site, SiteInput } from '@trivet/domain';
import { baseApi } from './baseApi';

export const sitesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    createSite: builder.mutation<Site, Partial<SiteInput>>({
      query: data => ({ method: 'POST', url: '/sites', data }),
    }),
    updateSite: builder.mutation<Site, Partial<SiteInput> & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/sites/${id}`,
        data,
      }),
    }),
  }),
});

export const { useCreateSiteMutation, useUpdateSiteMutation } = sitesApi;
