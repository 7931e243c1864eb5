import { useState } from 'react';
import Chip from '../../components/Chip';
import type { Option } from '../../components/form/Option';
import OptionSheet from '../../components/sheets/OptionSheet';
import { joinLabels } from '../../i18n/formatters';

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value;
  /** While `value` is this, the chip is plain and shows `defaultLabel`. */
  defaultValue: Value;
  defaultLabel?: string;
  onChange: (value: Value) => void;
};

const FilterChip = <Value,>({
  defaultValue,
  defaultLabel,
  ...sheetProps
}: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const valueLabel = options.find(option => option.value === value)?.label;
  const isDefault = value === defaultValue;

  return (
    <>
      <Chip
        label={(isDefault ? defaultLabel : valueLabel) ?? title}
        accessibilityLabel={joinLabels(title, valueLabel)}
        trailingIcon="chevron-down"
        isSelected={!isDefault}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default FilterChip;
