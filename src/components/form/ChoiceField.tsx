import type { ComponentProps } from 'react';
import ChoiceChips from './ChoiceChips';
import Field, { type FieldProps } from './Field';

type Props<Value> = FieldProps & ComponentProps<typeof ChoiceChips<Value>>;

const ChoiceField = <Value,>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) => (
  <Field {...fieldProps}>
    <ChoiceChips options={options} value={value} onChange={onChange} />
  </Field>
);

export default ChoiceField;
