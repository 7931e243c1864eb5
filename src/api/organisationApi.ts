import type { OrganisationPatch, OrganisationSettings } from '@trivet/domain';
import { baseApi } from './baseApi';

const organisationApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Organisation'] })
  .injectEndpoints({
    endpoints: builder => ({
      getOrganisation: builder.query<OrganisationSettings, void>({
        query: () => ({ url: '/organisation' }),
        providesTags: ['Organisation'],
      }),
      updateOrganisation: builder.mutation<
        OrganisationSettings,
        OrganisationPatch
      >({
        query: data => ({ method: 'PATCH', url: '/organisation', data }),
        invalidatesTags: result => (result ? ['Organisation'] : []),
      }),
    }),
  });

export const { useGetOrganisationQuery, useUpdateOrganisationMutation } =
  organisationApi;
