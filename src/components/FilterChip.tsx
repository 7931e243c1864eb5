import { useState } from 'react';
import { joinLabels } from '../i18n/formatters';
import Chip from './Chip';
import type { Option } from './form/Option';
import type { IconName } from './Icon';
import OptionSheet from './sheets/OptionSheet';

type Props<Value> = {
  title: string;
  icon?: IconName;
  options: Option<Value>[];
  /** Null is the option that filters nothing out. */
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the chosen option, and opens the others in a sheet. */
const FilterChip = <Value,>({ icon, ...sheetProps }: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find(option => option.value === value)?.label;

  return (
    <>
      <Chip
        icon={icon}
        label={label ?? title}
        accessibilityLabel={joinLabels(title, label)}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default FilterChip;
