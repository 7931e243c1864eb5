import type { OverviewQuery, Page, SiteOverview } from '@trivet/domain';
import { baseApi } from './baseApi';

const overviewApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getOverview: builder.query<Page<SiteOverview>, Partial<OverviewQuery>>({
      query: params => ({ url: '/overview', params }),
      providesTags: ['Activity'],
    }),
  }),
});

export const { useGetOverviewQuery } = overviewApi;
