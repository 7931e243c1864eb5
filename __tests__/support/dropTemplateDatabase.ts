import {
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/databases';

/** Jest's globalTeardown. */
export default async function dropTemplateDatabase(): Promise<void> {
  const name = process.env.TEMPLATE_DATABASE_NAME!;
  // In watch mode the next run's globalSetup shares this environment.
  delete process.env.TEMPLATE_DATABASE_NAME;
  await dropDatabase(replaceDatabaseName(getDatabaseUrl(), name));
}
