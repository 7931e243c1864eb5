import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { getCorrectedTime } from './correctedTime';

const POLL_INTERVAL_MS = 1000;
const RESOLUTION_MS = 5000;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the corrected time for display, and re-renders as it advances. To record a time use `getAppTime`. */
export function useNow(): string {
  const { clock } = useServices();
  const clockOffsetMs = useAppSelector(
    state => state.preferences.clockOffsetMs,
  );

  return useSyncExternalStore(subscribeToTicks, () => {
    const epochMs = getCorrectedTime(clock, clockOffsetMs).getTime();
    return new Date(epochMs - (epochMs % RESOLUTION_MS)).toISOString();
  });
}
