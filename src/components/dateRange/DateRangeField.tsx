import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../form/PickerField';
import {
  describeDateRange,
  describeDateRangeChoice,
  resolveDateRange,
} from './dateRangeChoice';
import DateRangeSheet, { type DateRangeProps } from './DateRangeSheet';

const DateRangeField = (props: DateRangeProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { value, today } = props;

  return (
    <>
      <PickerField
        label={t('dateRange.title')}
        icon="calendar-outline"
        valueText={describeDateRangeChoice(value, today)}
        hint={
          typeof value === 'string'
            ? describeDateRange(resolveDateRange(value, today), today)
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default DateRangeField;
