import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

/** Call once: `NetInfo.configure` discards existing listeners. */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;

  function updateState(nextIsOnline: boolean | null): void {
    if (nextIsOnline !== null && nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(nextIsOnline));
    }
  }

  // School web filters can block the operating system's own probe.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Each Android event carries the system's result, and NetInfo does not emit
    // an unchanged probe result to correct it, so the result is applied here.
    async reachabilityTest(response) {
      const isReachable = response.status === 204;
      updateState(isReachable);
      return isReachable;
    },
  });

  return {
    onChange(listener) {
      listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      const unsubscribe = NetInfo.addEventListener(state =>
        updateState(state.isConnected && (state.isInternetReachable ?? null)),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
