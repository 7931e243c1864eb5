import type { PushMessage } from '@trivet/domain';
import type { PushHandler } from '../../services/PushGateway';

export function createMessageEmitter() {
  const handlers = new Set<PushHandler>();
  return {
    emitMessage: (message: PushMessage) =>
      handlers.forEach(handler => handler(message)),
    onMessage(handler: PushHandler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
