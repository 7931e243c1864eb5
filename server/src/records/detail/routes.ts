import { correctiveActionInputSchema, voidRequestSchema } from '@trivet/domain';
import { idParamsSchema, patchSchema } from '../../http/input';
import { defineRoute } from '../../http/route';
import { addCorrectiveAction } from './addCorrectiveAction';
import { editRecord } from './editRecord';
import { getRecordDetail } from './getRecordDetail';
import { voidRecord } from './voidRecord';

export const recordDetailRoutes = [
  defineRoute({
    method: 'get',
    path: '/records/:id',
    permission: 'viewSiteData',
    params: idParamsSchema,
    handle: (context, { params }) => getRecordDetail(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/records/:id',
    permission: 'editRecords',
    params: idParamsSchema,
    body: patchSchema,
    handle: (context, { params, body }) => editRecord(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/records/:id/void',
    permission: 'voidRecords',
    params: idParamsSchema,
    body: voidRequestSchema,
    handle: (context, { params, body }) =>
      voidRecord(context, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/records/:id/corrective-actions',
    permission: 'recordChecks',
    status: 201,
    params: idParamsSchema,
    body: correctiveActionInputSchema,
    handle: (context, { params, body }) =>
      addCorrectiveAction(context, params.id, body),
  }),
];
