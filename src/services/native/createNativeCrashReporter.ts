import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../CrashReporter';
import { redactError } from './redactError';

function createCrashlyticsReporter(): CrashReporter {
  // Loaded here because a debug build without the Firebase files does not link it.
  const {
    getCrashlytics,
    recordError,
    setUserId,
  }: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics() has installed the handler that reports uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  return {
    setUserId(userId) {
      setUserId(crashlytics, userId ?? '').catch(console.warn);
    },
    recordError(error) {
      recordError(crashlytics, redactError(error));
    },
  };
}

/** A debug build logs errors to the console and sends nothing. */
export function createNativeCrashReporter(): CrashReporter {
  return __DEV__
    ? { setUserId: () => {}, recordError: console.error }
    : createCrashlyticsReporter();
}
