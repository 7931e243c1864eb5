import type {
  Page,
  StarterKey,
  Template,
  TemplateContent,
  TemplateVersion,
} from '@trivet/domain';
import { baseApi } from './baseApi';
import { fetchAllPages } from './fetchAllPages';

type TemplateReference = Pick<Template, 'id' | 'revision'>;

export const templatesApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Templates'] })
  .injectEndpoints({
    endpoints: builder => ({
      listTemplates: builder.query<Template[], void>({
        queryFn: (_argument, _api, _options, baseQuery) =>
          fetchAllPages<Template>(baseQuery, '/templates'),
        providesTags: ['Templates'],
      }),
      getTemplate: builder.query<Template, string>({
        query: id => ({ url: `/templates/${id}` }),
      }),
      // `version` is part of the cache key, so that each publication fetches the list again.
      listTemplateVersions: builder.query<
        TemplateVersion[],
        Pick<Template, 'id' | 'version'>
      >({
        queryFn: ({ id }, _api, _options, baseQuery) =>
          fetchAllPages<TemplateVersion>(
            baseQuery,
            `/templates/${id}/versions`,
          ),
      }),
      createTemplate: builder.mutation<Template, TemplateContent>({
        query: data => ({ method: 'POST', url: '/templates', data }),
        invalidatesTags: ['Templates'],
      }),
      updateTemplate: builder.mutation<
        Template,
        TemplateReference & TemplateContent
      >({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/templates/${id}`,
          data,
        }),
        invalidatesTags: ['Templates'],
      }),
      publishTemplate: builder.mutation<Template, TemplateReference>({
        query: ({ id, revision }) => ({
          method: 'POST',
          url: `/templates/${id}/publish`,
          data: { revision },
        }),
        invalidatesTags: ['Templates'],
      }),
      retireTemplate: builder.mutation<Template, string>({
        query: id => ({ method: 'POST', url: `/templates/${id}/retire` }),
        invalidatesTags: ['Templates'],
      }),
      addStarterTemplates: builder.mutation<Page<Template>, StarterKey[]>({
        query: starterKeys => ({
          method: 'POST',
          url: '/templates/starters',
          data: { starterKeys },
        }),
        invalidatesTags: ['Templates'],
      }),
    }),
  });

export const {
  useListTemplatesQuery,
  useLazyGetTemplateQuery,
  useListTemplateVersionsQuery,
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  usePublishTemplateMutation,
  useRetireTemplateMutation,
  useAddStarterTemplatesMutation,
} = templatesApi;
