import {
  ssoExchangeRequestSchema,
  ssoStartRequestSchema,
} from '@trivet/domain';
import { enforceRateLimit } from '../auth/rateLimits';
import { definePublicRoute } from '../http/route';
import { exchangeCode, handleCallback } from './completeAttempt';
import { CALLBACK_PATH } from './openIdClient';
import { startAttempt } from './startAttempt';

export const ssoRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sso/start',
    body: ssoStartRequestSchema,
    async handle(dependencies, { body, request }) {
      await enforceRateLimit(dependencies, 'ssoStartsPerIp', request.ip);
      return startAttempt(dependencies, body);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: CALLBACK_PATH,
    async handle(dependencies, { request, response }) {
      const { search } = new URL(
        request.originalUrl,
        dependencies.settings.publicUrl,
      );
      response.redirect(await handleCallback(dependencies, search));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sso/exchange',
    body: ssoExchangeRequestSchema,
    handle: (dependencies, { body }) => exchangeCode(dependencies, body),
  }),
];
