import { APP_REDIRECT_URL } from '@trivet/domain';
import { Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { SignInBrowser } from '../SignInBrowser';

/** ASWebAuthenticationSession on iOS and a Custom Tab on Android. */
export const nativeSignInBrowser: SignInBrowser = {
  redirectUrl: APP_REDIRECT_URL,
  // A Custom Tab shares the browser's cookies.
  isEphemeral: Platform.OS === 'ios',
  async openAuthSession(startUrl) {
    const result = await InAppBrowser.openAuth(startUrl, APP_REDIRECT_URL, {
      ephemeralWebSession: true,
      // Keeps the Android tab open while the user switches to an authenticator app.
      showInRecents: true,
      forceCloseOnRedirection: false,
    });
    return result.type === 'success'
      ? { status: 'redirected', callbackUrl: result.url }
      : { status: 'cancelled' };
  },
};
