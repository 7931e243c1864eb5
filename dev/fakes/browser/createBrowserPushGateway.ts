import { createWebSocketGateway } from '../../../src/notification/push/createWebSocketGateway';
import type { FakeNetwork } from '../createFakeNetwork';
import { createFakePushGateway } from '../createFakePushGateway';

/** The real gateway on the browser's WebSocket, which closes when the fake network goes offline. */
export function createBrowserPushGateway(apiUrl: string, network: FakeNetwork) {
  const { connectivity } = network;
  let socket: WebSocket | undefined;

  function closeIfOffline(): void {
    if (!network.isOnline() && socket?.readyState === WebSocket.OPEN) {
      socket.close();
    }
  }

  function openSocket(url: string, accessToken: string): WebSocket {
    // A browser cannot set headers. The preview's proxy moves this subprotocol to Authorization.
    socket = new WebSocket(url, accessToken);
    socket.onopen = closeIfOffline;
    return socket;
  }

  connectivity.onChange(closeIfOffline);
  return createFakePushGateway(
    createWebSocketGateway({ apiUrl, connectivity, openSocket }),
  );
}
