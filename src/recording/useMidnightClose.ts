import { getLocalDate } from '@trivet/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNow } from '../sync/useNow';

/** Closes a blank form that was opened on an earlier date, so that its check does not receive today's reading. */
export function useMidnightClose(
  timezone: string,
  isDirty: boolean,
  onClose: () => void,
): void {
  const today = getLocalDate(useNow(), timezone);
  const [openingDate] = useState(today);
  const shouldClose = today > openingDate && !isDirty;
  const closeForm = useEffectEvent(onClose);

  useEffect(() => {
    if (shouldClose) {
      closeForm();
    }
  }, [shouldClose]);
}
