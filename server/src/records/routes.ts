import {
  startRequestSchema,
  uploadRequestSchema,
  type UploadResponse,
} from '@trivet/domain';
import { z } from 'zod';
import { idParamsSchema } from '../http/input';
import { defineRoute } from '../http/route';
import { getPhoto } from './photos';
import { startCooling } from './startCooling';
import { uploadRecords } from './upload/uploadRecords';

function getUploadStatusCode({ results }: UploadResponse): number {
  const statuses = results.map(({ status }) => status);
  if (statuses.includes('rejected')) {
    return 422;
  }
  return statuses.includes('conflict') ? 409 : 200;
}

export const recordRoutes = [
  defineRoute({
    method: 'post',
    path: '/records',
    permission: 'recordChecks',
    body: uploadRequestSchema,
    async handle(context, { body, response }) {
      const uploadResponse = await uploadRecords(context, body);
      response.status(getUploadStatusCode(uploadResponse));
      return uploadResponse;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/records/:id/photo',
    permission: 'viewSiteData',
    params: idParamsSchema,
    query: z.object({ encoding: z.literal('base64').optional() }),
    async handle(context, { params, query, response }) {
      const { contentType, content } = await getPhoto(context, params.id);
      if (query.encoding) {
        response.json({ contentType, base64: content.toString('base64') });
      } else {
        response.type(contentType).send(content);
      }
    },
  }),
  defineRoute({
    method: 'post',
    path: '/instances/:id/start',
    permission: 'recordChecks',
    params: idParamsSchema,
    body: startRequestSchema,
    handle: (context, { params, body }) =>
      startCooling(context, params.id, body),
  }),
];
