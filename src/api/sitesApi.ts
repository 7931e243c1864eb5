import type { Site, SiteInput } from '@trivet/domain';
import { baseApi } from './baseApi';

export const sitesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    createSite: builder.mutation<Site, Partial<SiteInput>>({
      query: data => ({ method: 'POST', url: '/sites', data }),
    }),
  }),
});

export const { useCreateSiteMutation } = sitesApi;
