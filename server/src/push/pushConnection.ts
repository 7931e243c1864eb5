import {
  canAccessSite,
  hasPermission,
  PUSH_CLOSE_CODES,
  PUSH_HEARTBEAT_INTERVAL_MS,
  type PushMessage,
  type User,
} from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import type { WebSocket } from 'ws';
import type { OrganisationChanges } from './readOrganisationChanges';

export type PushConnection = {
  socket: WebSocket;
  /** As of the previous delivery. It detects a changed account, and never grants access. */
  user: User;
};

export function sendMessage(socket: WebSocket, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}

/** Disconnects a client that sends no pong within an interval, or whose access token has expired. */
export function startHeartbeat(
  socket: WebSocket,
  isTokenValid: () => boolean,
): void {
  let isPongPending = false;
  const interval = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
    } else if (isTokenValid()) {
      isPongPending = true;
      socket.ping();
      // React Native does not report ping frames to JavaScript.
      sendMessage(socket, { type: 'heartbeat' });
    } else {
      socket.close(PUSH_CLOSE_CODES.tokenExpired);
    }
  }, PUSH_HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.on('close', () => clearInterval(interval));
}

/** Sends the part of `changes` that the connection's user may now see. */
export function deliverChanges(
  connection: PushConnection,
  changes: OrganisationChanges,
): void {
  const { socket, user: previousUser } = connection;
  const user = changes.activeUsers.find(({ id }) => id === previousUser.id);
  if (!user) {
    // The sync that this prompts is refused, which signs the user out.
    sendMessage(socket, {
      type: 'change',
      siteIds: [],
      hasConfigurationChanged: true,
    });
    socket.close(PUSH_CLOSE_CODES.userDeactivated);
    return;
  }
  connection.user = user;

  const isAccessible = (id: string) =>
    canAccessSite(user, { id, orgId: user.orgId });
  const siteIds = changes.changedSiteIds.filter(isAccessible);
  const alerts = changes.newAlerts.filter(({ siteId }) => isAccessible(siteId));
  const hasConfigurationChanged =
    changes.hasTemplateChanged ||
    changes.editedSiteIds.some(isAccessible) ||
    !isDeepStrictEqual(user, previousUser);

  if (alerts.length > 0 && hasPermission(user, 'acknowledgeAlerts')) {
    sendMessage(socket, { type: 'alerts', alerts });
  }
  if (siteIds.length > 0 || hasConfigurationChanged) {
    sendMessage(socket, { type: 'change', siteIds, hasConfigurationChanged });
  }
}
