import { createNativeCrashReporter } from './createNativeCrashReporter';

const mockReportUncaughtError = jest.fn();
const mockCrashlytics = {
  getCrashlytics() {
    ErrorUtils.setGlobalHandler(mockReportUncaughtError);
    return 'instance';
  },
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
};
const mockLoadModule = jest.fn(() => mockCrashlytics);

jest.mock('@react-native-firebase/crashlytics', () => mockLoadModule());

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
});

it('does not load Crashlytics in a debug build', () => {
  jest.replaceProperty(global, '__DEV__', true);

  createNativeCrashReporter().setUserId('user-1');

  expect(mockLoadModule).not.toHaveBeenCalled();
});

describe('in a release build', () => {
  const error = new Error('No account for sam@school.example');
  const redactedError = new Error('No account for [email]');

  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  it.each([
    ['user-1', 'user-1'],
    [null, ''],
  ])('sends user id %p as %p', (userId, expected) => {
    createNativeCrashReporter().setUserId(userId);

    expect(mockCrashlytics.setUserId).toHaveBeenCalledWith(
      'instance',
      expected,
    );
  });

  it('redacts a non-fatal error', () => {
    createNativeCrashReporter().recordError(error);

    expect(mockCrashlytics.recordError).toHaveBeenCalledWith(
      'instance',
      redactedError,
    );
  });

  it('redacts an uncaught error', () => {
    createNativeCrashReporter();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(mockReportUncaughtError).toHaveBeenCalledWith(redactedError, true);
  });
});
