import { siteAcknowledgementSchema } from '@trivet/domain';
import { idParamsSchema } from '../http/input';
import { defineRoute } from '../http/route';
import {
  acknowledgeAlert,
  acknowledgeDeadlineAlerts,
} from './acknowledgeAlerts';
import { alertQuerySchema, countOpenAlerts, listAlerts } from './listAlerts';

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    permission: 'viewSiteData',
    query: alertQuerySchema,
    handle: (context, { query }) => listAlerts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/alerts/counts',
    permission: 'viewSiteData',
    handle: countOpenAlerts,
  }),
  defineRoute({
    method: 'post',
    path: '/alerts/ack',
    permission: 'acknowledgeAlerts',
    body: siteAcknowledgementSchema,
    handle: (context, { body }) =>
      acknowledgeDeadlineAlerts(context, body.siteId),
  }),
  defineRoute({
    method: 'post',
    path: '/alerts/:id/ack',
    permission: 'acknowledgeAlerts',
    params: idParamsSchema,
    handle: (context, { params }) => acknowledgeAlert(context, params.id),
  }),
];
