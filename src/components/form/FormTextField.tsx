import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { describeFieldError } from '../../i18n/errorMessages';
import Field, { type FieldProps } from './Field';
import InputBox, { type InputBoxProps } from './InputBox';

type Props<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> &
  InputBoxProps & {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
  };

const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Values, Output>) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field
      label={label}
      hint={hint}
      error={describeFieldError(fieldState.error?.message)}
    >
      <InputBox
        {...inputProps}
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
      />
    </Field>
  );
};

export default FormTextField;
