import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';

/** Returns a function that resolves true when the user agrees to lose unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the screen is removed while `isDirty`. Call `skipPrompt` after a save, before navigating. */
export function useDiscardPrompt(isDirty: boolean): { skipPrompt: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isPromptSkipped.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    skipPrompt() {
      isPromptSkipped.current = true;
    },
  };
}
