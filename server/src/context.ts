import type { Clock, User } from '@trivet/domain';
import type { Database } from './database/connection';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type ChangePublisher = {
  /** Reports that a request may have committed a change to `orgId`. It returns at once. */
  publishChange(orgId: string): void;
  stop(): Promise<void>;
};

export type Dependencies = {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  changePublisher: ChangePublisher;
  logger: Logger;
  settings: Settings;
};

/** `user` is read from the database for each request, and is the scope that `selectInScope` takes. */
export type UserContext = Dependencies & { user: User };
