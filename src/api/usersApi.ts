import type { Page, User, UserInput, UserStatus } from '@trivet/domain';
import { baseApi } from './baseApi';

export type UserFilters = { status?: UserStatus; siteId?: string };

const usersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['User'] })
  .injectEndpoints({
    endpoints: builder => ({
      listUsers: builder.infiniteQuery<
        Page<User>,
        UserFilters & { search: string },
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/users',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['User'],
      }),
      inviteUser: builder.mutation<User, Partial<UserInput>>({
        query: data => ({ method: 'POST', url: '/users', data }),
        invalidatesTags: ['User'],
      }),
      updateUser: builder.mutation<User, Partial<UserInput> & { id: string }>({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/users/${id}`,
          data,
        }),
        invalidatesTags: ['User'],
      }),
      resendInvitation: builder.mutation<void, string>({
        query: id => ({
          method: 'POST',
          url: `/users/${id}/resend-invitation`,
        }),
      }),
    }),
  });

export const {
  useListUsersInfiniteQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
} = usersApi;
