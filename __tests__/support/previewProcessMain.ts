// The child process of setUpBrowserTest. Vite is an ES module, which Jest cannot load.
import { once } from 'node:events';
import { buildPreview } from '../../dev/browser/buildPreview';

async function servePreview(): Promise<void> {
  const disconnectEvent = once(process, 'disconnect');
  const previewBuild = await buildPreview();
  const server = await previewBuild.startServer(JSON.parse(process.argv[2]));
  process.send!(server.resolvedUrls!.local[0]);

  await disconnectEvent;
  await server.close();
  await previewBuild.deleteFiles();
}

servePreview();
