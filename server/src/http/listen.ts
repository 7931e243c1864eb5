import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

/** Above a reverse proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export function createHttpServer(): HttpServer {
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
}

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  server: Server,
  port: number,
  host: string,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Lets requests in progress finish, and aborts those that outlast `SHUTDOWN_TIMEOUT_MS`. */
export async function closeHttpServer(server: HttpServer): Promise<void> {
  // close() ends only the keep-alive connections that are idle when it is called.
  const idleInterval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const abortTimeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleInterval);
  clearTimeout(abortTimeout);
}
