import { useState } from 'react';
import OptionSheet from '../sheets/OptionSheet';
import type { Option } from './Option';
import PickerField, { type PickerFieldProps } from './PickerField';

type Props<Value> = PickerFieldProps & {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

const SelectField = <Value,>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
