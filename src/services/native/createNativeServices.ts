import { API_URL } from '@env';
import { systemClock } from '@trivet/domain';
import axios from 'axios';
import { Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import { createWebSocketGateway } from '../../notification/push/createWebSocketGateway';
import type { Services } from '../Services';
import AndroidPdfViewer from './AndroidPdfViewer';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNativeCrashReporter } from './createNativeCrashReporter';
import { createNativeNotifications } from './createNativeNotifications';
import IosPdfViewer from './IosPdfViewer';
import { nativeCamera } from './nativeCamera';
import NativeDateTimePicker from './NativeDateTimePicker';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { nativePhotos } from './nativePhotos';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';
import { nativeSignInBrowser } from './nativeSignInBrowser';
import { nativeStorage } from './nativeStorage';
import { openNativeSocket } from './openNativeSocket';
import { resolveApiUrl } from './resolveApiUrl';

/** React Native provides this global, counted from boot, but does not declare it. */
declare const performance: { now(): number };

export function createNativeServices(): Services {
  const crashReporter = createNativeCrashReporter();
  const apiUrl = resolveApiUrl(API_URL);
  const connectivity = createNativeConnectivity(apiUrl);

  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    connectivity,
    clock: systemClock,
    getUptimeMs: () => Math.round(performance.now()),
    storage: nativeStorage,
    secureStorage: nativeSecureStorage,
    notifications: createNativeNotifications(crashReporter.recordError),
    pushGateway: createWebSocketGateway({
      apiUrl,
      connectivity,
      openSocket: openNativeSocket,
    }),
    camera: nativeCamera,
    photos: nativePhotos,
    files: nativeFiles,
    sharing: nativeSharing,
    documentPicker: nativeDocumentPicker,
    signInBrowser: nativeSignInBrowser,
    haptics: nativeHaptics,
    crashReporter,
    getDeviceId: getUniqueId,
    DateTimePicker: NativeDateTimePicker,
    PdfViewer: Platform.OS === 'android' ? AndroidPdfViewer : IosPdfViewer,
  };
}
