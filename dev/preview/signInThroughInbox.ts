import {
  requestSignInCode,
  signInWithCode,
} from '../../src/auth/sessionThunks';
import { readSessionUser } from '../../src/auth/sessionStorage';
import type { Services } from '../../src/services/Services';
import { createAppStore } from '../../src/store/createAppStore';
import { stopSyncing } from '../../src/sync/syncTriggers';

/** Signs in with a real code, read from the local inbox, and leaves the session in the device's storage. */
export async function signInThroughInbox(
  services: Services,
  email: string,
): Promise<void> {
  const currentUser = await readSessionUser(services.storage);
  if (currentUser?.email === email) {
    return;
  }
  const { dispatch } = createAppStore(services);
  await dispatch(requestSignInCode(email));
  const response = await fetch(
    `/inbox/messages/newest?to=${encodeURIComponent(email)}`,
  );
  const { code } = await response.json();
  await dispatch(signInWithCode({ email, code }));
  await dispatch(stopSyncing());
}
