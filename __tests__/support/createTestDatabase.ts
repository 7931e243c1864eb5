import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/databases';

/** Copies the run's migrated template, in a Jest project that has one. */
export async function createTestDatabase() {
  const name = `trivet_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url, process.env.TEMPLATE_DATABASE_NAME);
  return { name, url };
}
