import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { listenOnPort } from '../../server/src/http/listen';
import type { InboxMessage } from './inboxMessage';

const MAX_MESSAGE_COUNT = 2000;

export type SmtpInbox = {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  findNewestMessage(address: string): InboxMessage | undefined;
  /** While false, every recipient is refused with a temporary error. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
};

async function parseMessage(
  stream: NodeJS.ReadableStream,
  { envelope }: SMTPServerSession,
): Promise<InboxMessage> {
  const email = await PostalMime.parse(await buffer(stream));
  return {
    id: randomUUID(),
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    subject: email.subject ?? '',
    html: email.html ?? '',
    text: email.text ?? '',
    headers: Object.fromEntries(
      email.headers.map(({ key, value }) => [key, value]),
    ),
    code: email.subject?.match(/^(\d{6}) is your/)?.[1] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** Starts a loopback SMTP server that keeps messages in memory and delivers none. */
export async function startSmtpInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const error = new Error(`Mailbox ${address} is unavailable`);
      callback(
        isAvailable ? null : Object.assign(error, { responseCode: 451 }),
      );
    },
    onData(stream, session, callback) {
      parseMessage(stream, session).then(message => {
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Inbox: ${error.message}`));
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1');

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    findNewestMessage: address =>
      messages.find(({ to }) => to === address.trim().toLowerCase()),
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
