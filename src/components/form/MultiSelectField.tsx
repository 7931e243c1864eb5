import { removeDuplicates, toggleItem } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme';
import Button from '../Button';
import OptionList from '../sheets/OptionList';
import Sheet from '../sheets/Sheet';
import { joinLabels } from '../../i18n/formatters';
import type { Option } from './Option';
import PickerField, { type PickerFieldProps } from './PickerField';

const MAX_LISTED_LABELS = 2;

type Props<Value> = PickerFieldProps & {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
};

const MultiSelectField = <Value,>({
  options,
  values,
  onChange,
  ...fieldProps
}: Props<Value>) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const summary =
    selectedLabels.length > MAX_LISTED_LABELS
      ? t('common.selectedCount', {
          count: selectedLabels.length,
          total: options.length,
        })
      : joinLabels(...selectedLabels);

  const renderButtons = (listedValues: Value[]) => {
    const isAllSelected = listedValues.every(value => values.includes(value));
    const toggleListedValues = () =>
      onChange(
        isAllSelected
          ? values.filter(value => !listedValues.includes(value))
          : removeDuplicates([...values, ...listedValues]),
      );

    return (
      <View style={[commonStyles.row, styles.buttons]}>
        <Button
          variant="secondary"
          label={t(isAllSelected ? 'common.selectNone' : 'common.selectAll', {
            count: listedValues.length,
          })}
          isDisabled={listedValues.length === 0}
          onPress={toggleListedValues}
          style={commonStyles.fill}
        />
        <Button
          label={t('common.done')}
          onPress={() => setIsOpen(false)}
          style={commonStyles.fill}
        />
      </View>
    );
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={summary || undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <OptionList
            role="checkbox"
            options={options}
            selectedValues={values}
            onPress={value => onChange(toggleItem(values, value))}
            renderFooter={renderButtons}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
});

export default MultiSelectField;
