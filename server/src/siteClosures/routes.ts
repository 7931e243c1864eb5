import {
  bulkClosureInputSchema,
  closureGroupSchema,
  closureGroupUpdateSchema,
  dateSchema,
  idSchema,
  siteClosureInputSchema,
} from '@trivet/domain';
import { z } from 'zod';
import { idParamsSchema, patchSchema } from '../http/input';
import { buildCursorSchema } from '../http/pagination';
import { defineRoute } from '../http/route';
import {
  deleteClosureGroup,
  listClosureGroups,
  updateClosureGroup,
} from './groups';
import { listSiteClosures } from './queries';
import {
  createSiteClosure,
  createSiteClosures,
  deleteSiteClosure,
  updateSiteClosure,
} from './service';

export const siteClosureRoutes = [
  defineRoute({
    method: 'get',
    path: '/site-closures',
    permission: 'manageClosures',
    query: z.object({
      siteId: idSchema.optional(),
      cursor: buildCursorSchema(z.tuple([dateSchema, idSchema])),
    }),
    handle: (context, { query }) => listSiteClosures(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/site-closures',
    permission: 'manageClosures',
    body: siteClosureInputSchema,
    status: 201,
    handle: (context, { body }) => createSiteClosure(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/site-closures/bulk',
    permission: 'manageClosures',
    body: bulkClosureInputSchema,
    handle: (context, { body }) => createSiteClosures(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/site-closures/groups',
    permission: 'manageClosures',
    handle: listClosureGroups,
  }),
  defineRoute({
    method: 'post',
    path: '/site-closures/groups/update',
    permission: 'manageClosures',
    body: closureGroupUpdateSchema,
    status: 204,
    handle: (context, { body }) => updateClosureGroup(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/site-closures/groups/delete',
    permission: 'manageClosures',
    body: closureGroupSchema,
    status: 204,
    handle: (context, { body }) => deleteClosureGroup(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/site-closures/:id',
    permission: 'manageClosures',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) =>
      updateSiteClosure(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/site-closures/:id',
    permission: 'manageClosures',
    params: idParamsSchema,
    status: 204,
    handle: (context, { params }) => deleteSiteClosure(context, params.id),
  }),
];
