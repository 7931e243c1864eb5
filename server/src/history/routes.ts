import { historyQuerySchema } from '@trivet/domain';
import { defineRoute } from '../http/route';
import { historyCursorSchema } from './queries';
import { getHistory } from './service';

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/history',
    permission: 'viewSiteData',
    query: historyQuerySchema.extend({ cursor: historyCursorSchema }),
    handle: (context, { query: { cursor, ...query } }) =>
      getHistory(context, query, cursor),
  }),
];
