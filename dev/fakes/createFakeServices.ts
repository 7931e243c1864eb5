import type { AxiosAdapter } from 'axios';
import { v4 as generateUuid } from 'uuid';
import type { Services } from '../../src/services/Services';
import type { BackingStore } from './BackingStore';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePhotos } from './createFakePhotos';
import { createFakePushGateway } from './createFakePushGateway';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeSignInBrowser } from './createFakeSignInBrowser';
import { createFakeStorage } from './createFakeStorage';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakePdfViewer from './FakePdfViewer';
import {
  createCrashReporterSpy,
  createHapticsSpy,
  createSharingSpy,
} from './spies';

interface FakeServicesOptions {
  apiUrl: string;
  deviceId?: string;
  /** Pass one clock to several devices and the server to keep them synchronised. */
  clock?: FakeClock;
  /** Receives the requests that the fake network delivers. The default is real HTTP. */
  httpAdapter?: AxiosAdapter;
  stores?: Record<
    'storage' | 'secureStorage' | 'photos' | 'files',
    BackingStore
  >;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * One fake device: `Services` with each fake's controls, plus `network`.
 * To restart the app, unmount it and render it again with the same object.
 */
export function createFakeServices({
  apiUrl,
  deviceId = generateUuid(),
  clock = createFakeClock(),
  httpAdapter,
  stores,
}: FakeServicesOptions) {
  const network = createFakeNetwork(httpAdapter);
  const photos = createFakePhotos(stores?.photos);
  const services = {
    apiUrl,
    httpAdapter: network.httpAdapter,
    connectivity: network.connectivity,
    clock,
    getUptimeMs: (): number => 0,
    storage: createFakeStorage(stores?.storage),
    secureStorage: createFakeSecureStorage(stores?.secureStorage),
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    camera: createFakeCamera(photos),
    photos,
    files: createFakeFiles(apiUrl, network.httpAdapter, stores?.files),
    sharing: createSharingSpy(),
    documentPicker: createFakeDocumentPicker(),
    signInBrowser: createFakeSignInBrowser(),
    haptics: createHapticsSpy(),
    crashReporter: createCrashReporterSpy(),
    getDeviceId: async () => deviceId,
    DateTimePicker: FakeDateTimePicker,
    PdfViewer: FakePdfViewer,
  } satisfies Services;
  return { ...services, network };
}
