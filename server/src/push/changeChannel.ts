// A notification names only an organisation. Each listening process reads what changed from the database.

import { sql } from 'kysely';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import type { Dependencies } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';

const CHANNEL = 'organisation_changed';
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const RECONNECT_DELAY_MS = 1000;

type ChangeHandlers = {
  onChange(orgId: string): void;
  /** Called after each connection. Notifications sent before it were not received. */
  onListening(): void;
};

/** Call it after the commit: a transaction that notifies holds a cluster-wide lock while it commits. */
export async function notifyOrganisationChanged(
  database: Database,
  orgId: string,
): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${orgId})`.execute(database);
}

/** `notifyOrganisationChanged` for each organisation of `siteIds`. */
export async function notifySitesChanged(
  database: Database,
  siteIds: string[],
): Promise<void> {
  await sql`
    select pg_notify(${CHANNEL}, org_id::text) from sites
    where id = ${matchAny(siteIds)} group by org_id
  `.execute(database);
}

/** Rejects when the connection fails or `signal` aborts. */
async function listenUntilDisconnected(
  { settings, logger }: Dependencies,
  { onChange, onListening }: ChangeHandlers,
  signal: AbortSignal,
): Promise<void> {
  const client = new Client({
    connectionString: settings.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A dropped connection emits 'error' twice, and an unhandled one ends the process.
  client.on('error', error => logger.debug({ error }, 'Listener client error'));
  client.on('notification', ({ payload = '' }) => onChange(payload));
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    onListening();
    await once(client, 'end', { signal });
  } finally {
    await client.end();
  }
}

/** Holds one connection outside the pool, and reconnects until `signal` aborts. */
export async function listenForChanges(
  dependencies: Dependencies,
  handlers: ChangeHandlers,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await listenUntilDisconnected(dependencies, handlers, signal);
    } catch (error) {
      if (!signal.aborted) {
        dependencies.logger.error({ error }, 'Change listener disconnected');
        await setTimeout(RECONNECT_DELAY_MS);
      }
    }
  }
}
