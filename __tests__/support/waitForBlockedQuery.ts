import type { ServerControls } from './serverControls';
import { waitUntil } from './waitUntil';

/** Waits until a query in the server's database is waiting for a lock. */
export function waitForBlockedQuery(server: ServerControls): Promise<void> {
  return waitUntil(async () => {
    const rows = await server.queryRows(`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length > 0;
  });
}
