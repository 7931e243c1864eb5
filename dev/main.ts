import { createServer } from 'vite';
import { DEMO_ACCOUNTS } from './demo/accounts';
import { seedDemo } from './demo/seedDemo';
import type { InboxMessage } from './inbox/inboxMessage';
import { buildServerOptions, VITE_CONFIG } from './preview/viteConfig';
import { runCommand } from './runCommand';
import { startDevServer } from './server';
import { startDemoSso } from './sso/startDemoSso';
import { LOOPBACK_HOST } from './startLocalApi';

const API_PORT = 4000;
const INBOX_PORT = 4001;
const OPENID_PROVIDER_PORT = 4002;
const PREVIEW_PORT = 5173;

function printSignInCode({ to, code }: InboxMessage): void {
  if (code) {
    console.log(`Sign-in code for ${to}: ${code}`);
  }
}

runCommand(async () => {
  console.log('Preparing the development database…');
  const server = await startDevServer({
    apiPort: API_PORT,
    inboxPort: INBOX_PORT,
    seed: seedDemo,
    onEmail: printSignInCode,
  });
  const preview = await createServer({
    ...VITE_CONFIG,
    server: buildServerOptions(server, PREVIEW_PORT),
  });
  await preview.listen();

  const previewUrl = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
  await startDemoSso(server.dependencies, previewUrl, OPENID_PROVIDER_PORT);
  console.log(`
Trivet is running.

  App preview  ${previewUrl}
  Mail inbox   ${server.inboxUrl}
  API          ${server.apiUrl}

Sign in to the demo caterer:

  Cook         ${previewUrl}/?email=${DEMO_ACCOUNTS.cook.email}
  Manager      ${previewUrl}/?email=${DEMO_ACCOUNTS.manager.email}
  Admin        ${previewUrl}/?email=${DEMO_ACCOUNTS.admin.email}
`);
});
