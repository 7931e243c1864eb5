import { readFile } from 'node:fs/promises';
import { Client } from 'pg';
import {
  createDatabaseIfMissing,
  generateDatabaseAddress,
} from '../../dev/databases';

async function restoreDump(databaseUrl: string, dumpPath: string) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client
    .query(await readFile(dumpPath, 'utf8'))
    .finally(() => client.end());
}

/** Restores the SQL file at `dumpPath`, or else copies the run's migrated template. */
export async function createTestDatabase(dumpPath?: string) {
  const { name, url } = generateDatabaseAddress('test');
  if (dumpPath) {
    await createDatabaseIfMissing(url);
    await restoreDump(url, dumpPath);
  } else {
    await createDatabaseIfMissing(url, process.env.TEMPLATE_DATABASE_NAME);
  }
  return { name, url };
}
