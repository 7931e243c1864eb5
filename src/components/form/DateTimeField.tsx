import { formatDate } from '@trivet/domain';
import { useState } from 'react';
import LocalValuePicker, { type LocalValueProps } from './LocalValuePicker';
import type { FieldProps } from './Field';
import PickerField from './PickerField';

const DateTimeField = ({
  label,
  hint,
  error,
  ...pickerProps
}: FieldProps & LocalValueProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={mode === 'date' ? formatDate(value, 'longWithYear') : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocalValuePicker
          {...pickerProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
