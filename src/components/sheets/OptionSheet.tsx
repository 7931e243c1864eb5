import type { Option } from '../form/Option';
import OptionList from './OptionList';
import Sheet from './Sheet';

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** Chooses one option, then closes. */
const OptionSheet = <Value,>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) => {
  const selectValue = (selectedValue: Value) => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={[value]}
        onPress={selectValue}
      />
    </Sheet>
  );
};

export default OptionSheet;
