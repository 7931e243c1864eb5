import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from './syncSlice';

const EXPECTED_UPLOAD_DURATION_MS = 5000;

/**
 * Turns true when the device is offline, a sync fails or the upload is slow,
 * and stays true for as long as `isQueued` does. Showing every upload would
 * cause a layout shift after each save.
 */
export function useIsUploadDelayed(isQueued: boolean): boolean {
  const [wasDelayed, setWasDelayed] = useState(false);
  const isBlocked = useAppSelector(
    state =>
      isQueued && (selectIsOffline(state) || state.sync.failure !== null),
  );

  useEffect(() => {
    if (isBlocked || !isQueued) {
      setWasDelayed(isBlocked);
      return;
    }
    const timer = setTimeout(
      () => setWasDelayed(true),
      EXPECTED_UPLOAD_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isBlocked, isQueued]);

  return isBlocked || (isQueued && wasDelayed);
}
