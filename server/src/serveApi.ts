import type { Server } from 'node:http';
import type { Dependencies } from './context';
import { createApp } from './http/createApp';
import { closeHttpServer } from './http/listen';
import { servePush } from './push/servePush';

/** Attaches everything that clients connect to. `stop` closes `httpServer` and leaves the database open. */
export function serveApi(httpServer: Server, dependencies: Dependencies) {
  httpServer.on('request', createApp(dependencies));
  const push = servePush(httpServer, dependencies);
  return {
    async stop(): Promise<void> {
      await Promise.all([push.stop(), closeHttpServer(httpServer)]);
      // Devices on other processes still receive the last requests' changes.
      await dependencies.changePublisher.stop();
    },
  };
}
