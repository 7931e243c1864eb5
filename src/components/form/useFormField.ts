import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { describeFieldError } from '../../i18n/errorMessages';

/** Returns the props that bind a select, switch, picker or other field component to the form field `name`. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(control: Control<Values, unknown, Output>, name: Name) {
  const { field, fieldState } = useController({ control, name });

  return {
    value: field.value,
    onChange: field.onChange,
    error: describeFieldError(fieldState.error?.message),
  };
}
