import type { HistoryFilter, HistoryPage } from '@trivet/domain';
import { baseApi } from './baseApi';

const historyApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getHistory: builder.infiniteQuery<
      HistoryPage,
      HistoryFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/history',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Activity'],
    }),
  }),
});

export const { useGetHistoryInfiniteQuery } = historyApi;
