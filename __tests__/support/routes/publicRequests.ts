import type { RequestTemplate } from './requestTemplates';

const unsubscribeInput = { id: '{subscriptionId}', query: { token: 'token' } };

export const PUBLIC_REQUESTS: RequestTemplate[] = [
  { route: 'GET /health', status: 204 },
  {
    route: 'POST /auth/request-code',
    input: { body: { email: '{newId}@caterer.example' } },
    status: 204,
  },
  {
    route: 'POST /auth/verify',
    input: {
      body: {
        email: '{email}',
        code: '{code}',
        signUp: { organisationName: 'Larkspur', displayName: 'Alex Morgan' },
        orgId: '{newId}',
      },
    },
    isSingleUse: true,
  },
  {
    route: 'POST /auth/refresh',
    input: { body: { refreshToken: '{refreshToken}' } },
  },
  {
    route: 'POST /auth/sign-out',
    input: { body: { refreshToken: '{newId}' } },
    status: 204,
  },
  {
    route: 'POST /auth/sso/start',
    input: { body: { email: '{email}', codeChallenge: 'c'.repeat(43) } },
  },
  {
    route: 'GET /auth/sso/callback',
    input: { query: { state: 'state', code: 'code' } },
    status: 302,
  },
  {
    route: 'POST /auth/sso/exchange',
    input: { body: { code: 'code', codeVerifier: 'v'.repeat(43) } },
    status: 422,
  },
  {
    route: 'GET /report-subscriptions/:id/unsubscribe',
    input: unsubscribeInput,
    status: 404,
  },
  {
    route: 'POST /report-subscriptions/:id/unsubscribe',
    input: unsubscribeInput,
    status: 404,
  },
].map(template => ({ ...template, role: 'none' }));
