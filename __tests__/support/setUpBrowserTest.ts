import { type ChildProcess, fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../dev/browser/launchChromium';
import { type DeviceSize, openDevice } from '../../dev/browser/openDevice';
import type { DemoDeployment } from '../../dev/browser/startDemoEnvironment';
import {
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/databases';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { startDevServer } from '../../dev/server';
import { START_TIME } from './serverControls';

/** Gives a test file Chromium, the browser preview and a server with an empty database. */
export function setUpBrowserTest() {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `trivet_browser_${randomBytes(8).toString('hex')}`,
  );
  const deployment = { clock: createFakeClock(START_TIME) } as DemoDeployment;
  let previewProcess: ChildProcess;
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium();
    deployment.server = await startDevServer({
      databaseUrl,
      clock: deployment.clock,
    });
    const { apiUrl, inboxUrl } = deployment.server;
    previewProcess = fork(
      path.join(__dirname, 'previewProcessMain.ts'),
      [JSON.stringify({ apiUrl, inboxUrl })],
      { execArgv: ['--import', 'tsx'] },
    );
    [deployment.previewUrl] = await once(previewProcess, 'message');
  });

  afterAll(async () => {
    await browser?.close();
    await deployment.server?.stop();
    await dropDatabase(databaseUrl);
    if (previewProcess?.connected) {
      previewProcess.disconnect();
      await once(previewProcess, 'exit');
    }
  });

  return {
    deployment,
    openDevice: (size: DeviceSize) => openDevice(browser, deployment, size),
  };
}
