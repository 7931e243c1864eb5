import type { Server } from 'node:http';
import type { Dependencies } from './context';
import { createApp } from './http/createApp';
import { closeHttpServer } from './http/listen';

/** Attaches everything that clients connect to. `stop` closes `httpServer` and leaves the database open. */
export function serveApi(httpServer: Server, dependencies: Dependencies) {
  httpServer.on('request', createApp(dependencies));
  return { stop: () => closeHttpServer(httpServer) };
}
