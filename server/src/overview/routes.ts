import { overviewQuerySchema } from '@trivet/domain';
import { defineRoute } from '../http/route';
import { getOverview } from './service';

export const overviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/overview',
    permission: 'viewSiteData',
    query: overviewQuerySchema,
    handle: (context, { query }) => getOverview(context, query),
  }),
];
