import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { getDiscardConfirmation } from '../components/sheets/discardConfirmation';
import { useConfirmation } from '../context/ConfirmationContext';

/** Returns a function that resolves true when the user agrees to lose unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();

  return () => requestConfirmation(getDiscardConfirmation());
}

/** Asks before the screen is removed while `isDirty`. Call `skipPrompt` after a save, before navigating. */
export function useDiscardPrompt(
  isDirty: boolean,
  onDiscard?: () => void,
): { skipPrompt: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isPromptSkipped.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    skipPrompt() {
      isPromptSkipped.current = true;
    },
  };
}
