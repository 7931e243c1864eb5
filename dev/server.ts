import { type Clock, systemClock } from '@trivet/domain';
import { createServer } from 'node:http';
import type { Dependencies } from '../server/src/context';
import { closeHttpServer, listenOnPort } from '../server/src/http/listen';
import { startWorker } from '../server/src/jobs/worker';
import { createLogger } from '../server/src/logger';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { createInboxApp } from './inbox/createInboxApp';
import type { InboxMessage } from './inbox/inboxMessage';
import { type SmtpInbox, startSmtpInbox } from './inbox/startSmtpInbox';
import { LOOPBACK_HOST, startLocalApi } from './startLocalApi';

/** A port of 0 takes a free one. */
type DevServerOptions = {
  databaseUrl?: string;
  apiPort?: number;
  inboxPort?: number;
  clock?: Clock;
  /** Runs after migration and before any job, so that jobs never see half-seeded data. */
  seed?(dependencies: Dependencies): Promise<unknown>;
  onEmail?(message: InboxMessage): void;
};

export type DevServer = {
  apiUrl: string;
  /** The inbox's page. `/messages/newest?to=ADDRESS` under it gives an `InboxMessage`. */
  inboxUrl: string;
  dependencies: Dependencies;
  inbox: SmtpInbox;
  stop(): Promise<void>;
};

/** Runs the real server on a development database, with a local inbox as its SMTP server. */
export async function startDevServer({
  databaseUrl = getDatabaseUrl(),
  apiPort = 0,
  inboxPort = 0,
  clock = systemClock,
  seed,
  onEmail,
}: DevServerOptions = {}): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);

  const inbox = await startSmtpInbox(onEmail);
  const inboxServer = createServer(createInboxApp(inbox));
  const boundPort = await listenOnPort(inboxServer, inboxPort, LOOPBACK_HOST);

  const api = await startLocalApi({
    port: apiPort,
    variables: { DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl },
    clock,
    logger: createLogger('warn'),
  });
  await seed?.(api.dependencies);
  const worker = startWorker(api.dependencies);

  return {
    apiUrl: api.url,
    inboxUrl: `http://${LOOPBACK_HOST}:${boundPort}`,
    dependencies: api.dependencies,
    inbox,
    async stop() {
      await worker.stop();
      await api.stop();
      await Promise.all([closeHttpServer(inboxServer), inbox.stop()]);
    },
  };
}
