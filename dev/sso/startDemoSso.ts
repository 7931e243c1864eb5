import type { Dependencies } from '../../server/src/context';
import { replaceConnection } from '../../server/src/sso/connections';
import { getCallbackUrl } from '../../server/src/sso/openIdClient';
import { selectDemoAdmin } from '../demo/loadCaterer';
import { startOpenIdProvider } from './startOpenIdProvider';

/** Connects the demo caterer to a local provider, and redirects completed sign-ins to the preview. */
export async function startDemoSso(
  dependencies: Dependencies,
  previewUrl: string,
  port?: number,
) {
  const { settings } = dependencies;
  // Set after start-up, because the preview gets its port once the API has one.
  settings.appRedirectUrl = new URL('/sso-complete', previewUrl).href;

  const provider = await startOpenIdProvider(getCallbackUrl(settings), port);
  const user = await selectDemoAdmin(dependencies).executeTakeFirstOrThrow();
  await replaceConnection({ ...dependencies, user }, provider.sso);
  return provider;
}
