import Stack from '../layout/Stack';
import Field, { type FieldProps } from './Field';
import type { Option } from './Option';
import OptionRow from './OptionRow';

type Props<Value> = FieldProps & {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Chooses one of a few options that each need a description. */
const RadioField = <Value,>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) => (
  <Field {...fieldProps}>
    <Stack role="radiogroup">
      {options.map(option => (
        <OptionRow
          key={option.label}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  </Field>
);

export default RadioField;
