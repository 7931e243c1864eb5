import { useState } from 'react';
import { useLayout } from '../theme';
import { useDiscardConfirmation } from './useDiscardPrompt';
import { useHardwareBack } from './useHardwareBack';

/** Holds the selection of a `SplitView`, and asks before replacing a form with unsaved changes. */
export function useDetailPane<Selection>(
  onDiscard?: (selection: Selection) => void,
) {
  const { isSplitView } = useLayout();
  const confirmDiscard = useDiscardConfirmation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isDirty, setIsDirty] = useState(false);

  /** Replaces the selection without asking, as after a save. */
  const replaceSelection = (nextSelection: Selection | null) => {
    setIsDirty(false);
    setSelection(nextSelection);
  };

  /** Resolves false when the user keeps editing. */
  const requestSelection = async (nextSelection: Selection | null) => {
    const isAllowed = !isDirty || (await confirmDiscard());
    if (isAllowed) {
      if (isDirty && selection !== null) {
        onDiscard?.(selection);
      }
      replaceSelection(nextSelection);
    }
    return isAllowed;
  };

  const requestClose = () => requestSelection(null);
  useHardwareBack(selection !== null, requestClose);

  return {
    selection,
    requestSelection,
    replaceSelection,
    setIsDirty,
    /** Set only while the detail hides the list. */
    onBack: isSplitView ? undefined : requestClose,
  };
}
