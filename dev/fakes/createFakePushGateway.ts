import type { PushMessage } from '@trivet/domain';
import { createMessageEmitter } from '../../src/notification/push/createMessageEmitter';
import type { PushGateway } from '../../src/services/PushGateway';

export interface FakePushGateway extends PushGateway {
  /** Null while the app is not registered. */
  getDeviceToken(): string | null;
  fireMessage(message: PushMessage): void;
}

/** Delivers the messages passed to `fireMessage`, and those of `realGateway` if there is one. */
export function createFakePushGateway(
  realGateway?: PushGateway,
): FakePushGateway {
  const { emitMessage, onMessage } = createMessageEmitter();
  let registeredToken: string | null = null;
  realGateway?.onMessage(emitMessage);

  return {
    register(deviceToken, submitRegistration) {
      registeredToken = deviceToken;
      const unregister = realGateway?.register(deviceToken, submitRegistration);
      return () => {
        registeredToken = null;
        unregister?.();
      };
    },
    onMessage,
    getDeviceToken: () => registeredToken,
    fireMessage: emitMessage,
  };
}
