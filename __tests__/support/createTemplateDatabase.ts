import { systemClock } from '@trivet/domain';
import { buildDevSettings } from '../../dev/settings';
import {
  createDependencies,
  migrateSchemas,
} from '../../server/src/dependencies';
import { createLogger } from '../../server/src/logger';
import { createTestDatabase } from './createTestDatabase';

/** Jest's globalSetup: migrates once, so that each test file only copies a database. */
export default async function createTemplateDatabase(): Promise<void> {
  const { name, url } = await createTestDatabase();
  const dependencies = createDependencies(
    buildDevSettings({ DATABASE_URL: url }),
    systemClock,
    createLogger('warn'),
  );
  await migrateSchemas(dependencies);
  await dependencies.database.destroy();
  process.env.TEMPLATE_DATABASE_NAME = name;
}
