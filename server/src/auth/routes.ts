import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '@trivet/domain';
import { definePublicRoute } from '../http/route';
import { enforceRateLimit } from './rateLimits';
import { refreshSession, revokeSession } from './sessions';
import { signInWithCode } from './signIn';
import { sendSignInCode } from './signInCodes';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/request-code',
    body: codeRequestSchema,
    status: 204,
    async handle(dependencies, { body, request }) {
      await enforceRateLimit(dependencies, 'codeRequestsPerIp', request.ip);
      await sendSignInCode(dependencies, body.email);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    body: verifyRequestSchema,
    async handle(dependencies, { body, request }) {
      await enforceRateLimit(dependencies, 'verificationsPerIp', request.ip);
      return signInWithCode(dependencies, body);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    body: refreshRequestSchema,
    handle: (dependencies, { body }) =>
      refreshSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-out',
    body: refreshRequestSchema,
    status: 204,
    handle: (dependencies, { body }) =>
      revokeSession(dependencies, body.refreshToken),
  }),
];
