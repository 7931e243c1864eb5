import { enqueueFailAlertJob } from '../alerts/emailFailAlerts';
import type { ChangePublisher } from '../context';
import type { Database } from '../database/connection';
import type { Logger } from '../logger';
import { notifyOrganisationChanged } from './changeChannel';
import { createCoalescingQueue } from './createCoalescingQueue';

/** Starts push messages and fail emails, outside the request and once for a burst of requests. */
export function createChangePublisher(
  database: Database,
  logger: Logger,
): ChangePublisher {
  const queue = createCoalescingQueue(
    async orgId => {
      await notifyOrganisationChanged(database, orgId);
      await enqueueFailAlertJob(database);
    },
    error => logger.error({ error }, 'Publishing a change failed'),
  );
  return { publishChange: queue.addKey, stop: queue.stop };
}
