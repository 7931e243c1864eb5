import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toApiFailure } from '../../api/apiFailure';
import { describeFailure } from '../../i18n/errorMessages';
import { showErrorMessage } from '../feedback/flashMessages';

/** Shows why a request failed, and puts the server's field errors beside their fields. */
export function showSubmitFailure<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'setError'>,
): void {
  for (const [path, code] of Object.entries(toApiFailure(error).fieldErrors)) {
    form.setError(path as FieldPath<Values>, { message: code });
  }
  showErrorMessage(describeFailure(error));
}
