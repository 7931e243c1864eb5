import type { Clock } from '@trivet/domain';
import { createDependencies, migrateSchemas } from '../server/src/dependencies';
import { createHttpServer, listenOnPort } from '../server/src/http/listen';
import type { Logger } from '../server/src/logger';
import { serveApi } from '../server/src/serveApi';
import { buildDevSettings } from './settings';

export const LOOPBACK_HOST = '127.0.0.1';

type LocalApiOptions = {
  /** 0 takes a free port. */
  port: number;
  /** Settings by their environment variable's name. */
  variables: Record<string, string>;
  clock: Clock;
  logger: Logger;
};

/** Migrates the database and serves the real routes on loopback, without a job worker. */
export async function startLocalApi({
  port,
  variables,
  clock,
  logger,
}: LocalApiOptions) {
  // Listening comes first, because PUBLIC_URL contains the port.
  const httpServer = createHttpServer();
  const boundPort = await listenOnPort(httpServer, port, LOOPBACK_HOST);
  const url = `http://${LOOPBACK_HOST}:${boundPort}`;

  const settings = buildDevSettings({ PUBLIC_URL: url, ...variables });
  const dependencies = createDependencies(settings, clock, logger);
  await migrateSchemas(dependencies);
  const api = serveApi(httpServer, dependencies);

  return {
    url,
    dependencies,
    async stop(): Promise<void> {
      await api.stop();
      await dependencies.database.destroy();
    },
  };
}
