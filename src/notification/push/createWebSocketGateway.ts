import { PUSH_CLOSE_CODES } from '@trivet/domain';
import { AppState } from 'react-native';
import type { Connectivity } from '../../services/Connectivity';
import type {
  PushGateway,
  SubmitRegistration,
} from '../../services/PushGateway';
import { getRetryDelayMs } from '../../sync/backoff';
import { createMessageEmitter } from './createMessageEmitter';
import { openPushConnection } from './openPushConnection';

type GatewayOptions = {
  apiUrl: string;
  connectivity: Connectivity;
  openSocket: (url: string, accessToken: string) => WebSocket;
};

export function createWebSocketGateway({
  apiUrl,
  connectivity,
  openSocket,
}: GatewayOptions): PushGateway {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/push`;
  const { emitMessage, onMessage } = createMessageEmitter();

  function registerDevice(
    deviceToken: string,
    submitRegistration: SubmitRegistration,
  ) {
    /** Null while waiting to retry. */
    let closeConnection: (() => void) | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function scheduleRetry(closeCode?: number): void {
      closeConnection = null;
      failureCount += 1;
      const isTokenExpired = closeCode === PUSH_CLOSE_CODES.tokenExpired;
      const delayMs = isTokenExpired ? 0 : getRetryDelayMs(failureCount);
      retryTimer = setTimeout(ensureConnection, delayMs);
    }

    function ensureConnection(): void {
      clearTimeout(retryTimer);
      closeConnection ??= openPushConnection({
        // A refused handshake does not expose its status, so registering first is what renews an expired token.
        getAccessToken: () => submitRegistration(deviceToken),
        openSocket: accessToken => openSocket(socketUrl, accessToken),
        onFailure: scheduleRetry,
        onMessage(message) {
          failureCount = 0;
          emitMessage(message);
        },
      });
    }

    ensureConnection();
    const unsubscribeFromConnectivity = connectivity.onChange(
      isOnline => isOnline && ensureConnection(),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && ensureConnection(),
    );

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      clearTimeout(retryTimer);
      closeConnection?.();
    };
  }

  return { register: registerDevice, onMessage };
}
