import {
  idSchema,
  kitchenSetupSchema,
  scheduleCopySchema,
  scheduleInputSchema,
} from '@trivet/domain';
import { z } from 'zod';
import { idParamsSchema, patchSchema } from '../http/input';
import { buildCursorSchema } from '../http/pagination';
import { defineRoute } from '../http/route';
import { copySchedules } from './copySchedules';
import { listSchedules } from './queries';
import { createSchedule, updateSchedule } from './service';
import { setUpKitchen } from './setUpKitchen';

export const scheduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/schedules',
    permission: 'manageSchedules',
    query: z.object({
      siteId: idSchema.optional(),
      cursor: buildCursorSchema(idSchema),
    }),
    handle: (context, { query }) => listSchedules(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/schedules',
    permission: 'manageSchedules',
    body: scheduleInputSchema,
    status: 201,
    handle: (context, { body }) => createSchedule(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/schedules/copy',
    permission: 'manageSchedules',
    body: scheduleCopySchema,
    handle: (context, { body }) => copySchedules(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/schedules/kitchen-setup',
    permission: 'manageTemplates',
    body: kitchenSetupSchema,
    handle: (context, { body }) => setUpKitchen(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/schedules/:id',
    permission: 'manageSchedules',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) =>
      updateSchedule(context, params.id, body),
  }),
];
