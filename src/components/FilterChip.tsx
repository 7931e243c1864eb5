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
  value: Value;
  /** The option for which the chip is plain; null unless given. */
  defaultValue?: Value;
  /** Replaces that option's label on the chip. */
  defaultLabel?: string;
  onChange: (value: Value) => void;
};

/** Shows the chosen option, and opens the others in a sheet. */
const FilterChip = <Value,>({
  icon,
  defaultValue,
  defaultLabel,
  ...sheetProps
}: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find(option => option.value === value)?.label;
  const isDefault = value === (defaultValue ?? null);

  return (
    <>
      <Chip
        icon={icon}
        label={(isDefault ? defaultLabel : undefined) ?? label ?? title}
        accessibilityLabel={joinLabels(title, label)}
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
