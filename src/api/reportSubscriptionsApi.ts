import type {
  ListedReportSubscription,
  Page,
  ReportSubscription,
  ReportSubscriptionInput,
} from '@trivet/domain';
import { baseApi } from './baseApi';

const url = '/report-subscriptions';

const reportSubscriptionsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['ReportSubscription'] })
  .injectEndpoints({
    endpoints: builder => ({
      listSubscriptions: builder.infiniteQuery<
        Page<ListedReportSubscription>,
        void,
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ pageParam }) => ({ url, params: { cursor: pageParam } }),
        providesTags: ['ReportSubscription'],
      }),
      createSubscription: builder.mutation<
        ReportSubscription,
        ReportSubscriptionInput
      >({
        query: data => ({ method: 'POST', url, data }),
        invalidatesTags: ['ReportSubscription'],
      }),
      updateSubscription: builder.mutation<
        ReportSubscription,
        Partial<ReportSubscriptionInput> & { id: string }
      >({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `${url}/${id}`,
          data,
        }),
        invalidatesTags: ['ReportSubscription'],
      }),
      deleteSubscription: builder.mutation<void, string>({
        query: id => ({ method: 'DELETE', url: `${url}/${id}` }),
        invalidatesTags: ['ReportSubscription'],
      }),
      sendReportNow: builder.mutation<void, string>({
        query: id => ({ method: 'POST', url: `${url}/${id}/send` }),
      }),
    }),
  });

export const {
  useListSubscriptionsInfiniteQuery,
  useCreateSubscriptionMutation,
  useUpdateSubscriptionMutation,
  useDeleteSubscriptionMutation,
  useSendReportNowMutation,
} = reportSubscriptionsApi;
