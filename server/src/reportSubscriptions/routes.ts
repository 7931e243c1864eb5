import {
  emailSchema,
  idSchema,
  reportSubscriptionInputSchema,
} from '@trivet/domain';
import express from 'express';
import { z } from 'zod';
import { idParamsSchema, patchSchema } from '../http/input';
import { buildCursorSchema } from '../http/pagination';
import { definePublicRoute, defineRoute } from '../http/route';
import { listSubscriptions } from './queries';
import { sendReportNow } from './sendReports';
import {
  createSubscription,
  deleteSubscription,
  updateSubscription,
} from './service';
import { findSubscriptionByToken, unsubscribeRecipient } from './unsubscribe';
import { sendUnsubscribePage } from './unsubscribePage';

const tokenQuerySchema = z.object({ token: z.string().default('') });

export const reportSubscriptionRoutes = [
  defineRoute({
    method: 'get',
    path: '/report-subscriptions',
    permission: 'manageReports',
    query: z.object({
      siteId: idSchema.optional(),
      cursor: buildCursorSchema(z.tuple([emailSchema, idSchema])),
    }),
    handle: (context, { query }) => listSubscriptions(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/report-subscriptions',
    permission: 'manageReports',
    body: reportSubscriptionInputSchema,
    status: 201,
    handle: (context, { body }) => createSubscription(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/report-subscriptions/:id',
    permission: 'manageReports',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) =>
      updateSubscription(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/report-subscriptions/:id',
    permission: 'manageReports',
    params: idParamsSchema,
    status: 204,
    handle: (context, { params }) => deleteSubscription(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/report-subscriptions/:id/send',
    permission: 'manageReports',
    params: idParamsSchema,
    status: 204,
    handle: (context, { params }) => sendReportNow(context, params.id),
  }),
  // Mail scanners follow links, so a GET only shows the button that posts.
  definePublicRoute({
    method: 'get',
    path: '/report-subscriptions/:id/unsubscribe',
    params: idParamsSchema,
    query: tokenQuerySchema,
    async handle(context, { params, query, response }) {
      sendUnsubscribePage(
        response,
        await findSubscriptionByToken(context, params.id, query.token),
      );
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/report-subscriptions/:id/unsubscribe',
    params: idParamsSchema,
    query: tokenQuerySchema,
    // Mail clients post a URL-encoded or multipart form (RFC 8058), which is ignored.
    bodyParser: express.raw({ limit: '16kb', type: () => true }),
    async handle(context, { params, query, response }) {
      const subscription = await findSubscriptionByToken(
        context,
        params.id,
        query.token,
      );
      sendUnsubscribePage(
        response,
        subscription && (await unsubscribeRecipient(context, subscription)),
      );
    },
  }),
];
