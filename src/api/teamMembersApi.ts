import type { Page, TeamMember, TeamMemberInput } from '@trivet/domain';
import { baseApi } from './baseApi';

type TeamMemberChanges = Partial<TeamMemberInput> & { id: string };

const teamMembersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['TeamMember'] })
  .injectEndpoints({
    endpoints: builder => ({
      listTeamMembers: builder.infiniteQuery<
        Page<TeamMember>,
        string,
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ queryArg: siteId, pageParam: cursor }) => ({
          url: '/team-members',
          params: { siteId, cursor },
        }),
        providesTags: ['TeamMember'],
      }),
      createTeamMember: builder.mutation<TeamMember, TeamMemberInput>({
        query: data => ({ method: 'POST', url: '/team-members', data }),
        invalidatesTags: ['TeamMember'],
      }),
      updateTeamMember: builder.mutation<TeamMember, TeamMemberChanges>({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/team-members/${id}`,
          data,
        }),
        invalidatesTags: ['TeamMember'],
      }),
    }),
  });

export const {
  useListTeamMembersInfiniteQuery,
  useCreateTeamMemberMutation,
  useUpdateTeamMemberMutation,
} = teamMembersApi;
