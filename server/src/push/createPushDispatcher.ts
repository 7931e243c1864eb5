import type { Dependencies } from '../context';
import { listenForChanges } from './changeChannel';
import { createCoalescingQueue } from './createCoalescingQueue';
import { deliverChanges, type PushConnection } from './pushConnection';
import { readOrganisationChanges } from './readOrganisationChanges';

type Subscription = {
  connections: Set<PushConnection>;
  /** The database snapshot up to which changes have been delivered. */
  snapshot: string;
};

/** Delivers each organisation's changes to the connections of this process. */
export function createPushDispatcher(dependencies: Dependencies) {
  const { database, logger } = dependencies;
  const subscriptionsByOrgId = new Map<string, Subscription>();
  const listenerController = new AbortController();
  let listenerCompletion: Promise<void> | undefined;

  async function dispatchChanges(orgId: string): Promise<void> {
    const subscription = subscriptionsByOrgId.get(orgId);
    if (!subscription) {
      return;
    }
    const connections = [...subscription.connections];
    const changes = await readOrganisationChanges(database, {
      orgId,
      since: subscription.snapshot,
      userIds: connections.map(({ user }) => user.id),
    });
    subscription.snapshot = changes.snapshot;
    connections.forEach(connection => deliverChanges(connection, changes));
  }

  const queue = createCoalescingQueue(dispatchChanges, error =>
    logger.error({ error }, 'Delivering push messages failed'),
  );

  function startListener(): Promise<void> {
    const onListening = () =>
      [...subscriptionsByOrgId.keys()].forEach(queue.addKey);
    return listenForChanges(
      dependencies,
      { onChange: queue.addKey, onListening },
      listenerController.signal,
    );
  }

  return {
    /** `snapshot` was read before the socket opened. */
    addConnection(connection: PushConnection, snapshot: string): void {
      const { orgId } = connection.user;
      const subscription = subscriptionsByOrgId.get(orgId) ?? {
        connections: new Set(),
        snapshot,
      };
      subscriptionsByOrgId.set(orgId, subscription);
      subscription.connections.add(connection);
      listenerCompletion ??= startListener();

      connection.socket.on('close', () => {
        subscription.connections.delete(connection);
        if (subscription.connections.size === 0) {
          subscriptionsByOrgId.delete(orgId);
        }
      });
    },

    async stop(): Promise<void> {
      listenerController.abort();
      await Promise.all([listenerCompletion, queue.stop()]);
    },
  };
}
