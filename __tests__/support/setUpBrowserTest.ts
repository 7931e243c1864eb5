import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../dev/browser/launchChromium';
import { type DeviceSize, openDevice } from '../../dev/browser/openDevice';
import type { DemoDeployment } from '../../dev/browser/startDemoEnvironment';
import {
  disconnectChild,
  forkModule,
  waitForFirstMessage,
} from '../../dev/childProcesses';
import { dropDatabase, generateDatabaseAddress } from '../../dev/databases';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { startDevServer } from '../../dev/server';
import { START_TIME } from './serverControls';

/** Gives a test file Chromium, the browser preview and a server with an empty database. */
export function setUpBrowserTest() {
  const databaseUrl = generateDatabaseAddress('browser').url;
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
    previewProcess = forkModule(path.join(__dirname, 'previewProcessMain.ts'), {
      apiUrl,
      inboxUrl,
    });
    deployment.previewUrl = await waitForFirstMessage(previewProcess);
  });

  afterAll(async () => {
    await browser?.close();
    await deployment.server?.stop();
    await dropDatabase(databaseUrl);
    await disconnectChild(previewProcess);
  });

  return {
    deployment,
    openDevice: (size: DeviceSize) => openDevice(browser, deployment, size),
  };
}
