import { siteInputSchema } from '@trivet/domain';
import { idParamsSchema, patchSchema } from '../http/input';
import { defineRoute } from '../http/route';
import { searchQuerySchema } from '../http/search';
import { getSite, listSites } from './queries';
import { createSite, updateSite } from './service';

export const siteRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites',
    permission: 'viewSiteData',
    query: searchQuerySchema,
    handle: (context, { query }) => listSites(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:id',
    permission: 'viewSiteData',
    params: idParamsSchema,
    handle: (context, { params }) => getSite(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/sites',
    permission: 'manageSites',
    body: siteInputSchema,
    status: 201,
    handle: (context, { body }) => createSite(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/sites/:id',
    permission: 'manageMealServices',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) => updateSite(context, params.id, body),
  }),
];
