import type { SignInBrowser } from '../../../src/services/SignInBrowser';

/** A page cannot observe a redirect to the app's scheme, so the session ends on this origin. */
const redirectUrl = `${window.location.origin}/sso-complete`;

/** Shows the provider in a frame, and resolves when that frame loads `redirectUrl`. */
export const dialogSignInBrowser: SignInBrowser = {
  redirectUrl,
  isEphemeral: false,
  openAuthSession(startUrl) {
    const dialog = document.createElement('dialog');
    dialog.className = 'sign-in-browser';
    dialog.innerHTML = '<form method="dialog"><button>Cancel</button></form>';
    const frame = dialog.appendChild(document.createElement('iframe'));
    frame.title = 'Single sign-on';
    frame.src = startUrl;
    frame.onload = () => {
      // contentDocument is null while the frame is on the provider's origin.
      const frameUrl = frame.contentDocument?.URL;
      if (frameUrl?.startsWith(redirectUrl)) {
        dialog.close(frameUrl);
      }
    };
    document.body.appendChild(dialog).showModal();

    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        const callbackUrl = dialog.returnValue;
        resolve(
          callbackUrl
            ? { status: 'redirected', callbackUrl }
            : { status: 'cancelled' },
        );
      };
    });
  },
};
