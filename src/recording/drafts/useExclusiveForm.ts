import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formOpened } from './openFormsSlice';

/**
 * Calls `onSuperseded` when a reminder or another tab opens a second form for
 * `instanceId`. That form continues the draft, so this one must close.
 */
export function useExclusiveForm(
  instanceId: string,
  onSuperseded: () => void,
): void {
  const dispatch = useAppDispatch();
  const latestNumber = useAppSelector(
    state => state.openForms[instanceId] ?? 0,
  );
  const [sequenceNumber] = useState(latestNumber + 1);
  const closeForm = useEffectEvent(onSuperseded);

  useEffect(() => {
    if (latestNumber < sequenceNumber) {
      dispatch(formOpened({ instanceId, sequenceNumber }));
    } else if (latestNumber > sequenceNumber) {
      closeForm();
    }
  }, [dispatch, instanceId, latestNumber, sequenceNumber]);
}
