import { APP_REDIRECT_URL } from '@trivet/domain';
import type { SignInBrowser } from '../../src/services/SignInBrowser';

type SessionHandler = SignInBrowser['openAuthSession'];

export interface FakeSignInBrowser extends SignInBrowser {
  /** `handler` acts as the user in the browser. By default the user cancels. */
  setSessionHandler(handler: SessionHandler): void;
}

export function createFakeSignInBrowser(): FakeSignInBrowser {
  let handleSession: SessionHandler = async () => ({ status: 'cancelled' });

  return {
    redirectUrl: APP_REDIRECT_URL,
    isEphemeral: false,
    openAuthSession: startUrl => handleSession(startUrl),
    setSessionHandler(handler) {
      handleSession = handler;
    },
  };
}
