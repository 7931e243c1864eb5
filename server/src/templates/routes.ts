import {
  starterSelectionSchema,
  templateContentSchema,
  templateRevisionSchema,
} from '@trivet/domain';
import { z } from 'zod';
import { idParamsSchema, patchSchema } from '../http/input';
import { buildCursorSchema, nameCursorSchema } from '../http/pagination';
import { defineRoute } from '../http/route';
import { addStarterTemplates } from './addStarterTemplates';
import { getTemplate, listTemplates, listTemplateVersions } from './queries';
import {
  createTemplate,
  publishTemplate,
  retireTemplate,
  updateTemplate,
} from './service';

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/templates',
    permission: 'viewTemplates',
    query: z.object({ cursor: nameCursorSchema }),
    handle: (context, { query }) => listTemplates(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/templates/:id',
    permission: 'viewTemplates',
    params: idParamsSchema,
    handle: (context, { params }) => getTemplate(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/templates/:id/versions',
    permission: 'viewTemplates',
    params: idParamsSchema,
    query: z.object({ cursor: buildCursorSchema(z.int32()) }),
    handle: (context, { params, query }) =>
      listTemplateVersions(context, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/templates',
    permission: 'manageTemplates',
    body: templateContentSchema,
    status: 201,
    handle: (context, { body }) => createTemplate(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/templates/starters',
    permission: 'manageTemplates',
    body: starterSelectionSchema,
    async handle(context, { body }) {
      const templates = await addStarterTemplates(context, body.starterKeys);
      return { items: [...templates.values()], nextCursor: null };
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/templates/:id',
    permission: 'manageTemplates',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) =>
      updateTemplate(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/templates/:id/publish',
    permission: 'manageTemplates',
    params: idParamsSchema,
    body: templateRevisionSchema,
    handle: (context, { params, body }) =>
      publishTemplate(context, params.id, body.revision),
  }),
  defineRoute({
    method: 'post',
    path: '/templates/:id/retire',
    permission: 'manageTemplates',
    params: idParamsSchema,
    handle: (context, { params }) => retireTemplate(context, params.id),
  }),
];
