import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { buildServerOptions, VITE_CONFIG } from '../preview/viteConfig';
import type { DevServer } from '../server';

/** Builds the browser preview into a temporary directory. */
export async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'trivet-preview-'));
  const config = {
    ...VITE_CONFIG,
    build: { ...VITE_CONFIG.build, outDir: outputDirectory, emptyOutDir: true },
  };
  await build(config);

  return {
    /** Serves the build on a free port, with `server` as its API. */
    startServer: (server: DevServer) =>
      preview({ ...config, preview: buildServerOptions(server, 0) }),
    deleteFiles: () => rm(outputDirectory, { recursive: true }),
  };
}
