import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Below the app's 15 s request timeout, so that a sign-in reports an SMTP outage. */
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;
const LOCAL_RELAY_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type Email = {
  to: string;
  subject: string;
  html: string;
  text: string;
  headers?: Record<string, string>;
};

export type Mailer = {
  sendEmail(email: Email): Promise<void>;
};

/** By itself, smtp:// sends the password and sign-in codes unencrypted when STARTTLS is not offered. */
export function requiresTls(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  return (
    !LOCAL_RELAY_HOSTS.includes(hostname) &&
    searchParams.get('requireTLS') !== 'false'
  );
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: requiresTls(smtpUrl),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: mailFrom });
    },
  };
}
