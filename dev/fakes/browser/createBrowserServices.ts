import { createFakeCamera } from '../createFakeCamera';
import { createFakeServices } from '../createFakeServices';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserSharing } from './browserSharing';
import { createBrowserPushGateway } from './createBrowserPushGateway';
import { drawFridgePhoto } from './drawFridgePhoto';
import IframePdfViewer from './IframePdfViewer';
import { openIndexedDbStore } from './openIndexedDbStore';
import { dialogSignInBrowser } from './dialogSignInBrowser';

/** The fake device of the browser preview. Its data survives a reload. */
export async function createBrowserServices(apiUrl: string) {
  const fakeServices = createFakeServices({
    apiUrl,
    deviceId: 'browser-preview',
    stores: {
      storage: await openIndexedDbStore('storage'),
      secureStorage: await openIndexedDbStore('secure-storage'),
      photos: await openIndexedDbStore('photos'),
      files: await openIndexedDbStore('files'),
    },
  });

  return {
    ...fakeServices,
    pushGateway: createBrowserPushGateway(apiUrl, fakeServices.network),
    camera: createFakeCamera(fakeServices.photos, drawFridgePhoto),
    PdfViewer: IframePdfViewer,
    sharing: browserSharing,
    documentPicker: browserDocumentPicker,
    signInBrowser: dialogSignInBrowser,
    crashReporter: {
      ...fakeServices.crashReporter,
      recordError: console.error,
    },
  };
}
