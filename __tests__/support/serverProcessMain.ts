// The child process of startServerProcess.
import { once } from 'node:events';
import { startTestServer } from './startTestServer';

async function serveControlCalls(): Promise<void> {
  // Also fires when the parent is killed, so the database is always dropped.
  const disconnectEvent = once(process, 'disconnect');
  const server: any = await startTestServer(...JSON.parse(process.argv[2]));

  process.on('message', async ({ callId, method, parameters }: any) => {
    try {
      process.send!({ callId, result: await server[method](...parameters) });
    } catch (error: any) {
      process.send!({ callId, errorStack: error.stack });
    }
  });
  process.send!({ callId: 0, result: server.url });

  await disconnectEvent;
  await server.stop();
}

serveControlCalls();
