import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { nativeSignInBrowser } from './nativeSignInBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { openAuth: jest.fn(async () => ({ type: 'cancel' })) },
}));

const startUrl = 'https://api.example.com/auth/sso/start';
const callbackUrl = 'com.trivet.app://sso?code=abc';

it('opens an ephemeral session that ends at the app scheme', async () => {
  await nativeSignInBrowser.openAuthSession(startUrl);

  expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
    startUrl,
    'com.trivet.app://sso',
    expect.objectContaining({ ephemeralWebSession: true }),
  );
});

it.each([
  [
    { type: 'success', url: callbackUrl },
    { status: 'redirected', callbackUrl },
  ],
  [{ type: 'cancel' }, { status: 'cancelled' }],
  [{ type: 'dismiss' }, { status: 'cancelled' }],
] as const)('maps %j to %j', async (result, expected) => {
  jest.mocked(InAppBrowser.openAuth).mockResolvedValueOnce(result);

  expect(await nativeSignInBrowser.openAuthSession(startUrl)).toEqual(expected);
});
