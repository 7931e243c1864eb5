import type { Device } from '../browser/openDevice';

/** Drives a device with its own copy of the demo caterer, and captures each screen and state on the way. */
export type Journey = (
  device: Device,
  captureScreen: (name: string) => Promise<void>,
) => Promise<void>;
