import type { TeamMember, TeamMemberInput } from '@trivet/domain';
import { baseApi } from './baseApi';
import { fetchAllPages } from './fetchAllPages';

type TeamMemberChanges = Partial<TeamMemberInput> & { id: string };

const teamMembersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['TeamMember'] })
  .injectEndpoints({
    endpoints: builder => ({
      listTeamMembers: builder.query<TeamMember[], string>({
        queryFn: (siteId, _api, _options, baseQuery) =>
          fetchAllPages<TeamMember>(baseQuery, '/team-members', { siteId }),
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
  useListTeamMembersQuery,
  useCreateTeamMemberMutation,
  useUpdateTeamMemberMutation,
} = teamMembersApi;
