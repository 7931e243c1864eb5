import { systemClock } from '@trivet/domain';
import { once } from 'node:events';
import { createDependencies, migrateSchemas } from './dependencies';
import { createHttpServer, listenOnPort } from './http/listen';
import { startWorker } from './jobs/worker';
import { createLogger, describeError } from './logger';
import { serveApi } from './serveApi';
import { readSettings } from './settings';

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger('info');
  // Node's own report would print every property of the error, unredacted.
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'Server crashed');
    process.exit(1);
  });
  const dependencies = createDependencies(settings, systemClock, logger);
  try {
    await migrateSchemas(dependencies);
  } catch (error) {
    throw new Error(
      `Cannot open or migrate the database at DATABASE_URL: ${describeError(error)}`,
    );
  }

  const httpServer = createHttpServer();
  const api = serveApi(httpServer, dependencies);
  const port = await listenOnPort(httpServer, settings.port, settings.host);
  const worker = startWorker(dependencies);
  const stopSignals = [once(process, 'SIGINT'), once(process, 'SIGTERM')];
  logger.info({ host: settings.host, port }, 'Server started');

  await Promise.race(stopSignals);
  logger.info('Server stopping');
  await Promise.all([api.stop(), worker.stop()]);
  await dependencies.database.destroy();
  logger.info('Server stopped');
}

runServer().catch(error => {
  console.error(describeError(error));
  process.exit(1);
});
