import {
  DEFAULT_TIMEZONE,
  MAX_IMPORT_BYTES,
  timezoneSchema,
} from '@trivet/domain';
import express from 'express';
import { z } from 'zod';
import { defineRoute } from '../http/route';
import { readCalendar } from './readCalendar';
import { importSites, importUsers } from './service';

/** The body is the file's bytes, whatever its Content-Type. An absent body is an empty file. */
const FILE_UPLOAD = {
  method: 'post',
  bodyParser: express.raw({ type: () => true, limit: MAX_IMPORT_BYTES }),
  body: z.custom<Buffer>(Buffer.isBuffer).catch(Buffer.alloc(0)),
} as const;

const importQuerySchema = z.object({ dryRun: z.stringbool().default(false) });

export const importRoutes = [
  defineRoute({
    ...FILE_UPLOAD,
    path: '/imports/sites',
    permission: 'manageSites',
    query: importQuerySchema,
    handle: (context, { body, query }) => importSites(context, body, query),
  }),
  defineRoute({
    ...FILE_UPLOAD,
    path: '/imports/users',
    permission: 'manageUsers',
    query: importQuerySchema,
    handle: (context, { body, query }) => importUsers(context, body, query),
  }),
  defineRoute({
    ...FILE_UPLOAD,
    path: '/imports/site-closures',
    permission: 'manageClosures',
    query: z.object({ timezone: timezoneSchema.default(DEFAULT_TIMEZONE) }),
    handle: (_context, { body, query }) => readCalendar(body, query.timezone),
  }),
];
