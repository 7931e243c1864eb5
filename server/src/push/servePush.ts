import { PUSH_CLOSE_CODES } from '@trivet/domain';
import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { authenticateRequest, verifyBearerToken } from '../auth/authentication';
import type { Dependencies } from '../context';
import { createNotFoundError, HttpError } from '../http/errors';
import { createPushDispatcher } from './createPushDispatcher';
import { sendMessage, startHeartbeat } from './pushConnection';
import { readCurrentSnapshot } from './readOrganisationChanges';

/** Clients have no message to send. */
const MAX_PAYLOAD_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;

function refuseUpgrade(stream: Duplex, status: number): void {
  stream.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`,
    () => stream.destroy(),
  );
}

async function closeSockets(socketServer: WebSocketServer): Promise<void> {
  const { clients } = socketServer;
  clients.forEach(socket => socket.close(PUSH_CLOSE_CODES.serverStopping));
  const terminateTimeout = setTimeout(
    () => clients.forEach(socket => socket.terminate()),
    CLOSE_TIMEOUT_MS,
  );
  await new Promise(resolve => socketServer.close(resolve));
  clearTimeout(terminateTimeout);
}

/** Serves the WebSocket at `/push`. Its handshake carries the usual Authorization header. */
export function servePush(httpServer: Server, dependencies: Dependencies) {
  const dispatcher = createPushDispatcher(dependencies);
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_PAYLOAD_BYTES,
  });

  async function acceptUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    const [path = ''] = (request.url ?? '').split('?');
    if (path !== '/push') {
      throw createNotFoundError('Path', path);
    }
    const { user, database } = await authenticateRequest(dependencies, request);
    const snapshot = await readCurrentSnapshot(database);

    socketServer.handleUpgrade(request, stream, head, socket => {
      // ws closes the socket after a protocol error, and an unhandled 'error' ends the process.
      socket.on('error', error =>
        dependencies.logger.debug({ error }, 'Push socket failed'),
      );
      dispatcher.addConnection({ socket, user }, snapshot);
      startHeartbeat(socket, () =>
        Boolean(verifyBearerToken(dependencies, request)),
      );
      sendMessage(socket, { type: 'ready' });
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    acceptUpgrade(request, stream, head).catch(error => {
      if (error instanceof HttpError) {
        refuseUpgrade(stream, error.status);
      } else {
        dependencies.logger.error({ error }, 'Push handshake failed');
        refuseUpgrade(stream, 500);
      }
    });
  });

  return {
    async stop(): Promise<void> {
      await Promise.all([closeSockets(socketServer), dispatcher.stop()]);
    },
  };
}
