import { sql } from 'kysely';
import { HttpError } from '../http/errors';
import { definePublicRoute } from '../http/route';

export const healthRoutes = [
  // Express also serves HEAD from a GET route.
  definePublicRoute({
    method: 'get',
    path: '/health',
    status: 204,
    async handle({ database, logger }) {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        logger.error({ error }, 'Health check failed');
        throw new HttpError(
          503,
          'database_unavailable',
          'The database is unavailable',
        );
      }
    },
  }),
];
