import { userInputSchema } from '@trivet/domain';
import { idParamsSchema, patchSchema } from '../http/input';
import { defineRoute } from '../http/route';
import { resendInvitation } from './invitations';
import { getUser, listUsers, userQuerySchema } from './queries';
import { createUser, updateUser } from './service';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/users',
    permission: 'manageUsers',
    query: userQuerySchema,
    handle: (context, { query }) => listUsers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id',
    permission: 'manageUsers',
    params: idParamsSchema,
    handle: (context, { params }) => getUser(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/users',
    permission: 'manageUsers',
    body: userInputSchema,
    status: 201,
    handle: (context, { body }) => createUser(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/users/:id',
    permission: 'manageUsers',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) => updateUser(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/resend-invitation',
    permission: 'manageUsers',
    params: idParamsSchema,
    status: 204,
    handle: (context, { params }) => resendInvitation(context, params.id),
  }),
];
