import type { Clock } from '@trivet/domain';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifications } from './Notifications';
import type { PdfViewerProps } from './PdfViewer';
import type { Photos } from './Photos';
import type { PushGateway } from './PushGateway';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { SignInBrowser } from './SignInBrowser';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  connectivity: Connectivity;
  clock: Clock;
  /** Milliseconds awake since the device started. Setting the clock does not affect it. */
  getUptimeMs(): number;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  notifications: Notifications;
  pushGateway: PushGateway;
  camera: Camera;
  photos: Photos;
  files: Files;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  signInBrowser: SignInBrowser;
  haptics: Haptics;
  crashReporter: CrashReporter;
  /** A label for this device. It is not a credential. */
  getDeviceId(): Promise<string>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
