import { idSchema, teamMemberInputSchema } from '@trivet/domain';
import { z } from 'zod';
import { idParamsSchema, patchSchema } from '../http/input';
import { nameCursorSchema } from '../http/pagination';
import { defineRoute } from '../http/route';
import { listTeamMembers } from './queries';
import { createTeamMember, updateTeamMember } from './service';

export const teamMemberRoutes = [
  defineRoute({
    method: 'get',
    path: '/team-members',
    permission: 'manageTeam',
    query: z.object({ siteId: idSchema.optional(), cursor: nameCursorSchema }),
    handle: (context, { query }) => listTeamMembers(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/team-members',
    permission: 'manageTeam',
    body: teamMemberInputSchema,
    status: 201,
    handle: (context, { body }) => createTeamMember(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/team-members/:id',
    permission: 'manageTeam',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) =>
      updateTeamMember(context, params.id, body),
  }),
];
