import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseAddress,
} from '../databases';
import { seedDemo } from '../demo/seedDemo';
import { createFakeClock } from '../fakes/createFakeClock';
import { startDevServer } from '../server';
import { startDemoSso } from '../sso/startDemoSso';
import { buildPreview } from './buildPreview';

/** A Tuesday morning in term time. */
export const DEMO_TIME = '2027-01-12T10:12:00.000Z';

export type DemoEnvironment = Awaited<ReturnType<typeof startDemoEnvironment>>;
export type DemoDeployment = Awaited<
  ReturnType<DemoEnvironment['startDeployment']>
>;

/** Builds the preview and seeds the demo once. Each deployment gets its own copy of the database. */
export async function startDemoEnvironment() {
  const template = generateDatabaseAddress('demo');
  const seededServer = await startDevServer({
    databaseUrl: template.url,
    clock: createFakeClock(DEMO_TIME),
    seed: seedDemo,
  });
  await seededServer.stop();

  const previewBuild = await buildPreview();

  return {
    async startDeployment() {
      const databaseUrl = generateDatabaseAddress('demo').url;
      await createDatabaseIfMissing(databaseUrl, template.name);
      const clock = createFakeClock(DEMO_TIME);
      const server = await startDevServer({ databaseUrl, clock });
      const previewServer = await previewBuild.startServer(server);
      const previewUrl = previewServer.resolvedUrls?.local[0] ?? '';
      const openIdProvider = await startDemoSso(
        server.dependencies,
        previewUrl,
      );

      return {
        server,
        clock,
        previewUrl,
        async stop() {
          await openIdProvider.stop();
          await previewServer.close();
          await server.stop();
          await dropDatabase(databaseUrl);
        },
      };
    },

    async stop() {
      await dropDatabase(template.url);
      await previewBuild.deleteFiles();
    },
  };
}
