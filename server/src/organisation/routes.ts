import { organisationPatchSchema } from '@trivet/domain';
import { defineRoute } from '../http/route';
import {
  getOrganisationSettings,
  updateOrganisationSettings,
} from './organisationSettings';

export const organisationRoutes = [
  defineRoute({
    method: 'get',
    path: '/organisation',
    permission: 'manageOrganisation',
    handle: getOrganisationSettings,
  }),
  defineRoute({
    method: 'patch',
    path: '/organisation',
    permission: 'manageOrganisation',
    body: organisationPatchSchema,
    handle: (context, { body }) => updateOrganisationSettings(context, body),
  }),
];
