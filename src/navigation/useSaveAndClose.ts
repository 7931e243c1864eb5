import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showSuccessMessage } from '../components/feedback/flashMessages';
import { showSubmitFailure } from '../components/form/showSubmitFailure';
import { useDiscardPrompt } from './useDiscardPrompt';

/**
 * Returns the submit props of an `OnlineFormScreen`, and asks before unsaved
 * changes are lost. `saveInput` resolves with the success message. If it
 * rejects, the form stays open with the server's field errors.
 */
export function useSaveAndClose<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveInput: (input: Output) => Promise<string>,
) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const { skipPrompt } = useDiscardPrompt(isDirty);

  /** Leaves without asking about unsaved changes. */
  const closeScreen = () => {
    skipPrompt();
    // The user can leave while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const onSubmit = form.handleSubmit(async input => {
    try {
      showSuccessMessage(await saveInput(input));
      closeScreen();
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return { isSubmitting, submitCount, onSubmit, closeScreen };
}
