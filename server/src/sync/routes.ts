import { syncQuerySchema } from '@trivet/domain';
import { defineRoute } from '../http/route';
import { getSyncPage } from './service';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    permission: 'viewSiteData',
    query: syncQuerySchema,
    handle(context, { query, request }) {
      // `query` omits empty parameters, but `siteIds=` means no site rather than all.
      const siteIds = request.query.siteIds === '' ? [] : query.siteIds;
      return getSyncPage(context, { ...query, siteIds });
    },
  }),
];
