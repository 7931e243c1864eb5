import type { NotificationData } from './Notifications';

type PressListener = (data: NotificationData) => void;

/** Emits notification presses, buffering the latest while there is no listener. */
export function createPressEmitter() {
  const listeners = new Set<PressListener>();
  let bufferedData: NotificationData | null = null;

  function emitPress(data: NotificationData): void {
    bufferedData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  function onPress(listener: PressListener): () => void {
    listeners.add(listener);
    if (bufferedData) {
      emitPress(bufferedData);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitPress, onPress };
}
