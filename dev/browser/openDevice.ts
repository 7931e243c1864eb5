import type { Browser, Page } from 'playwright-core';
import { DEMO_ACCOUNTS } from '../demo/accounts';
import type { DemoDeployment } from './startDemoEnvironment';

/** Each size has the system bars of a typical device. */
export const DEVICE_SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  'small-phone': { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  'portrait-tablet': {
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
  },
};
export type DeviceSize = keyof typeof DEVICE_SIZES;

const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  '-': 'Plus or minus',
};

type Role = Parameters<Page['getByRole']>[0];
type Label = string | RegExp;

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** Opens a browser page that acts as one device. A string label must match whole. */
export async function openDevice(
  browser: Browser,
  deployment: DemoDeployment,
  size: DeviceSize,
) {
  const { insets, ...viewport } = DEVICE_SIZES[size];
  const context = await browser.newContext({
    viewport,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const consoleErrors: string[] = [];
  page.on('pageerror', error =>
    consoleErrors.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    // Chromium logs each 4xx response, including those that the app expects.
    if (
      message.type() === 'error' &&
      !message.text().includes('responded with a status of 4')
    ) {
      consoleErrors.push(message.text());
    }
  });

  async function openApp(query: Record<string, string> = {}) {
    const time = deployment.clock.getCurrentTime().toISOString();
    await page.goto(
      `${deployment.previewUrl}?${new URLSearchParams({ ...query, time })}`,
    );
  }

  /** Takes the last match, which is the topmost when a sheet is open. */
  async function pressControl(role: Role, name: Label) {
    await page.getByRole(role, { name, exact: true }).last().click();
  }

  return {
    page,
    deployment,
    size,
    consoleErrors,
    openApp,
    pressControl,
    signInAs: (account: keyof typeof DEMO_ACCOUNTS) =>
      openApp({ email: DEMO_ACCOUNTS[account].email }),
    pressButton: (name: Label) => pressControl('button', name),
    /** Presses the first list row whose label starts with `title`. */
    pressRow: (title: string) =>
      page
        .getByRole('button', { name: new RegExp(`^${title}[, ]`) })
        .first()
        .click(),
    openTab: (name: string) => pressControl('tab', new RegExp(`^${name}`)),
    fillField: (name: Label, text: string) =>
      page.getByRole('textbox', { name, exact: true }).last().fill(text),
    waitForText: (text: Label) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOnline: (isOnline: boolean) =>
      page.evaluate(value => window.device.network.setOnline(value), isOnline),
    close: () => context.close(),

    async typeOnKeypad(text: string) {
      for (const character of text) {
        await pressControl('button', KEY_LABELS[character] ?? character);
      }
    },

    async chooseFile(buttonName: string, fileName: string, text: string) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl('button', buttonName),
      ]);
      await chooser.setFiles({
        name: fileName,
        mimeType: 'text/plain',
        buffer: Buffer.from(text),
      });
    },

    /** Sets the server's clock and the device's. */
    async setTime(time: string) {
      deployment.clock.setTime(time);
      await page.evaluate(value => window.device.clock.setTime(value), time);
    },
  };
}
