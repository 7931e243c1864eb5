export type InboxMessage = {
  id: string;
  to: string;
  subject: string;
  html: string;
  text: string;
  /** Keyed by lower-case header name. */
  headers: Record<string, string>;
  /** The sign-in code; null for any other email. */
  code: string | null;
  receivedAt: string;
};
