import type {
  Alert,
  AlertDetail,
  AlertFilter,
  OpenAlertCount,
  Page,
  SiteAcknowledgementResult,
} from '@trivet/domain';
import { baseApi } from './baseApi';

const alertsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listAlerts: builder.infiniteQuery<
      Page<AlertDetail>,
      AlertFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/alerts',
        params: { ...filter, cursor },
      }),
      providesTags: ['Activity'],
    }),
    countOpenAlerts: builder.query<Page<OpenAlertCount>, void>({
      query: () => ({ url: '/alerts/counts' }),
      providesTags: ['Activity'],
    }),
    acknowledgeAlert: builder.mutation<Alert, string>({
      query: id => ({ method: 'POST', url: `/alerts/${id}/ack` }),
      invalidatesTags: ['Activity'],
    }),
    acknowledgeSite: builder.mutation<SiteAcknowledgementResult, string>({
      query: siteId => ({
        method: 'POST',
        url: '/alerts/ack',
        data: { siteId },
      }),
      invalidatesTags: ['Activity'],
    }),
  }),
});

export const {
  useListAlertsInfiniteQuery,
  useCountOpenAlertsQuery,
  useAcknowledgeAlertMutation,
  useAcknowledgeSiteMutation,
} = alertsApi;
