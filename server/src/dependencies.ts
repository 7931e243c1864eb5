import type { Clock } from '@trivet/domain';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import type { Dependencies } from './context';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { buildWorkerOptions } from './jobs/worker';
import type { Logger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createChangePublisher } from './push/createChangePublisher';
import type { Settings } from './settings';

/** Opens no connection. Release the result with `database.destroy()`. */
export function createDependencies(
  settings: Settings,
  clock: Clock,
  logger: Logger,
): Dependencies {
  const pool = createPool(settings.databaseUrl, error =>
    logger.error({ error }, 'Database connection failed'),
  );
  const database = createDatabase(pool);
  return {
    database,
    changePublisher: createChangePublisher(database, logger),
    mailer: createSmtpMailer(settings),
    clock,
    logger,
    settings,
  };
}

/** Migrates the application's and the job queue's schemas. Several processes can call it at once. */
export async function migrateSchemas(
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;
  await database.transaction().execute(async transaction => {
    // Neither migrator locks while it creates its own bookkeeping tables.
    await sql`select pg_advisory_xact_lock(hashtext('migrateSchemas'))`.execute(
      transaction,
    );
    await runMigrations(buildWorkerOptions(dependencies));
    await migrateDatabase(database);
  });
}
