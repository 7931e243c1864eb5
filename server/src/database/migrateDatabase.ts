import { Migrator } from 'kysely';
import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

/** Kysely's migrator holds an advisory lock, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
