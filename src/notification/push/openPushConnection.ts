import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  type PushMessage,
  pushMessageSchema,
} from '@trivet/domain';
import type { PushHandler } from '../../services/PushGateway';

/** Android reports nothing when a connection drops, so two missing heartbeats close it. */
export const SILENCE_TIMEOUT_MS = PUSH_HEARTBEAT_INTERVAL_MS * 2.5;

type ConnectionOptions = {
  getAccessToken: () => Promise<string>;
  openSocket: (accessToken: string) => WebSocket;
  onMessage: PushHandler;
  /** `closeCode` is absent when the socket did not open or timed out. */
  onFailure: (closeCode?: number) => void;
};

/** Returns undefined for a message that this version does not recognise. */
function parseMessage(text: string): PushMessage | undefined {
  try {
    return pushMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One connection attempt. Returns the function that closes it without calling `onFailure`. */
export function openPushConnection(options: ConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function closeConnection(): void {
    isClosed = true;
    clearTimeout(silenceTimer);
    socket?.close();
  }

  function failConnection(closeCode?: number): void {
    if (!isClosed) {
      closeConnection();
      options.onFailure(closeCode);
    }
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => failConnection(), SILENCE_TIMEOUT_MS);
  }

  function receiveMessage(text: string): void {
    const message = parseMessage(text);
    if (message && !isClosed) {
      restartSilenceTimer();
      options.onMessage(message);
    }
  }

  async function connectSocket(): Promise<void> {
    const accessToken = await options.getAccessToken();
    if (!isClosed) {
      socket = options.openSocket(accessToken);
      socket.onmessage = event => receiveMessage(event.data);
      socket.onclose = event => failConnection(event.code);
      restartSilenceTimer();
    }
  }

  connectSocket().catch(() => failConnection());
  return closeConnection;
}
