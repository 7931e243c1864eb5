import { AppRegistry, type RootTag } from 'react-native';
import App from '../../App';
import { createBrowserServices } from '../fakes/browser/createBrowserServices';
import { dialogSignInBrowser } from '../fakes/browser/dialogSignInBrowser';
import './preview.css';
import { signInThroughInbox } from './signInThroughInbox';

declare global {
  interface Window {
    /** The fake device, for the browser's console and the screenshot journeys. */
    device: Awaited<ReturnType<typeof createBrowserServices>>;
  }
}

/** Query parameters: `email` signs that account in, `time` freezes the clock, `offline` starts with no connection. */
async function startApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const services = await createBrowserServices(`${location.origin}/api`);
  window.device = services;

  const time = query.get('time');
  if (time) {
    services.clock.setTime(time);
  }
  const email = query.get('email');
  if (email) {
    await signInThroughInbox(services, email);
    query.delete('email');
    history.replaceState(null, '', `?${query}`);
  }

  services.network.setOnline(!query.has('offline'));
  window.addEventListener('offline', () => services.network.setOnline(false));
  window.addEventListener('online', () => services.network.setOnline(true));

  AppRegistry.registerComponent('Trivet', () => App);
  AppRegistry.runApplication('Trivet', {
    rootTag: document.getElementById('root') as unknown as RootTag,
    initialProps: { services },
  });
}

// The sign-in browser's frame ends on this page too, and must not run a second app.
if (!location.href.startsWith(dialogSignInBrowser.redirectUrl)) {
  startApp().catch(error => {
    console.error(error);
    document.body.textContent = `The preview failed to start: ${error}`;
  });
}
