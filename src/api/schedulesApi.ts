import type {
  KitchenSetup,
  KitchenSetupResult,
  Schedule,
  ScheduleCopy,
  ScheduleCopyResult,
  ScheduleInput,
} from '@trivet/domain';
import { fetchAllPages } from './fetchAllPages';
import { templatesApi } from './templatesApi';

const schedulesApi = templatesApi
  .enhanceEndpoints({ addTagTypes: ['Schedules'] })
  .injectEndpoints({
    endpoints: builder => ({
      listSchedules: builder.query<Schedule[], string>({
        queryFn: (siteId, _api, _options, baseQuery) =>
          fetchAllPages<Schedule>(baseQuery, '/schedules', { siteId }),
        providesTags: ['Schedules'],
      }),
      createSchedule: builder.mutation<Schedule, ScheduleInput>({
        query: data => ({ method: 'POST', url: '/schedules', data }),
        invalidatesTags: ['Schedules'],
      }),
      updateSchedule: builder.mutation<
        Schedule,
        Partial<ScheduleInput> & { id: string }
      >({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/schedules/${id}`,
          data,
        }),
        invalidatesTags: ['Schedules'],
      }),
      copySchedules: builder.mutation<ScheduleCopyResult, ScheduleCopy>({
        query: data => ({ method: 'POST', url: '/schedules/copy', data }),
        invalidatesTags: ['Schedules'],
      }),
      setUpKitchen: builder.mutation<KitchenSetupResult, KitchenSetup>({
        query: data => ({
          method: 'POST',
          url: '/schedules/kitchen-setup',
          data,
        }),
        invalidatesTags: ['Schedules', 'Templates'],
      }),
    }),
  });

export const {
  useListSchedulesQuery,
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
  useCopySchedulesMutation,
  useSetUpKitchenMutation,
} = schedulesApi;
