import { View } from 'react-native';
import { commonStyles } from '../../theme';
import Chip from '../Chip';
import type { Option } from './Option';

type Props<Value> = {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Chooses one of a few options. */
const ChoiceChips = <Value,>({ options, value, onChange }: Props<Value>) => (
  <View role="radiogroup" style={commonStyles.wrappingRow}>
    {options.map(option => (
      <Chip
        key={option.label}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default ChoiceChips;
