import { patchSchema } from '../http/input';
import { defineRoute } from '../http/route';
import { getOrganisation, updateOrganisation } from './service';

export const organisationRoutes = [
  defineRoute({
    method: 'get',
    path: '/organisation',
    permission: 'manageOrganisation',
    handle: getOrganisation,
  }),
  defineRoute({
    method: 'patch',
    path: '/organisation',
    permission: 'manageOrganisation',
    body: patchSchema,
    handle: (context, { body }) => updateOrganisation(context, body),
  }),
];
