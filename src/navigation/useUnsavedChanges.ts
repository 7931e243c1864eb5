import { useEffect, useRef } from 'react';
import { useDiscardPrompt } from './useDiscardPrompt';

/** For a form that is a screen or a detail pane: reports `isDirty` to the pane, and guards the screen's removal. */
export function useUnsavedChanges(
  isDirty: boolean,
  onDirtyChange?: (isDirty: boolean) => void,
) {
  const { skipPrompt } = useDiscardPrompt(isDirty);
  const isMounted = useRef(false);

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    /** Calls `closeForm` without a prompt, unless the user left while the save was in flight. */
    finishEditing(closeForm: () => void) {
      if (isMounted.current) {
        skipPrompt();
        closeForm();
      }
    },
  };
}
