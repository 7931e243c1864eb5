import type { SignInBrowser } from '../../../src/services/SignInBrowser';

const POLL_INTERVAL_MS = 100;

/** A page cannot observe a redirect to the app's scheme, so the session ends on this origin. */
const redirectUrl = `${window.location.origin}/sso-complete`;

function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The location is unreadable while the popup is on the provider's origin.
    return '';
  }
}

export const popupSignInBrowser: SignInBrowser = {
  redirectUrl,
  async openAuthSession(startUrl) {
    const popup = window.open(startUrl, '_blank', 'width=480,height=680');
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup');
    }
    while (!popup.closed) {
      const callbackUrl = readPopupUrl(popup);
      if (callbackUrl.startsWith(redirectUrl)) {
        popup.close();
        return { status: 'redirected', callbackUrl };
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return { status: 'cancelled' };
  },
};
