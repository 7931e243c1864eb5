// Usage: npm run screenshots -- [journey name prefix…] [--size phone] [--size small-phone]…

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { launchChromium } from '../browser/launchChromium';
import {
  DEVICE_SIZES,
  type DeviceSize,
  openDevice,
} from '../browser/openDevice';
import {
  type DemoEnvironment,
  startDemoEnvironment,
} from '../browser/startDemoEnvironment';
import { runCommand } from '../runCommand';
import type { Journey } from './Journey';

const JOURNEY_DIRECTORY = path.join(__dirname, 'journeys');
const OUTPUT_DIRECTORY = 'build/screenshots';
/** Covers the pressed state's minimum duration and a sheet's entrance. */
const ANIMATION_DELAY_MS = 300;

/** Resolves false when the journey fails or logs an error. */
async function runJourney(
  browser: Browser,
  environment: DemoEnvironment,
  name: string,
  size: DeviceSize,
): Promise<boolean> {
  const journey: Journey = require(path.join(JOURNEY_DIRECTORY, name)).default;
  const deployment = await environment.startDeployment();
  const device = await openDevice(browser, deployment, size);

  const captureScreen = async (screenName: string) => {
    await device.page.waitForTimeout(ANIMATION_DELAY_MS);
    await device.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, size, `${name}-${screenName}.png`),
    });
  };

  const errors: unknown[] = device.consoleErrors;
  try {
    await journey(device, captureScreen);
  } catch (error) {
    errors.push(error);
    await captureScreen('failure');
  }
  const hasSucceeded = errors.length === 0;
  console.log(
    `${hasSucceeded ? 'ok    ' : 'FAILED'} ${name} (${size})`,
    ...errors,
  );
  await device.close();
  await deployment.stop();
  return hasSucceeded;
}

runCommand(async () => {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: ['phone', 'tablet'] },
    },
  });
  const sizes = z
    .array(z.enum(Object.keys(DEVICE_SIZES) as DeviceSize[]))
    .parse(values.size);
  const journeyNames = readdirSync(JOURNEY_DIRECTORY)
    .map(fileName => path.parse(fileName).name)
    .filter(
      name =>
        prefixes.length === 0 ||
        prefixes.some(prefix => name.startsWith(prefix)),
    );

  const browser = await launchChromium();
  const environment = await startDemoEnvironment();
  const results: boolean[] = [];
  for (const name of journeyNames) {
    results.push(
      ...(await Promise.all(
        sizes.map(size => runJourney(browser, environment, name, size)),
      )),
    );
  }
  await browser.close();
  await environment.stop();

  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
