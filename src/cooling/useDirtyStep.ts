import { useEffect } from 'react';
import { useDiscardConfirmation } from '../navigation/useDiscardPrompt';

export type StepCallbacks = {
  onBack: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
};

/** Reports `isDirty` while mounted, and false once unmounted. */
export function useDirtyReport(
  isDirty: boolean,
  onDirtyChange: StepCallbacks['onDirtyChange'],
): void {
  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);
}

/** Reports `isDirty`, and returns a function that calls `onBack` unless the user keeps editing. */
export function useDirtyStep(
  isDirty: boolean,
  { onBack, onDirtyChange }: StepCallbacks,
): () => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  useDirtyReport(isDirty, onDirtyChange);

  return async () => {
    if (!isDirty || (await confirmDiscard())) {
      onBack();
    }
  };
}
