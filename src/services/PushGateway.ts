import type { PushMessage } from '@trivet/domain';

export type PushHandler = (message: PushMessage) => void;

/** Records `deviceToken` with the server, and resolves with the access token that the server accepted. */
export type SubmitRegistration = (deviceToken: string) => Promise<string>;

export interface PushGateway {
  /** Starts delivery, and keeps retrying it. Returns the function that stops it. */
  register(
    deviceToken: string,
    submitRegistration: SubmitRegistration,
  ): () => void;
  /** Returns the function that unsubscribes. */
  onMessage(handler: PushHandler): () => void;
}
