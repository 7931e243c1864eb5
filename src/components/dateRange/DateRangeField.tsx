import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formatters';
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
        valueText={joinDetails(
          typeof value === 'string' && describeDateRangeChoice(value, today),
          describeDateRange(resolveDateRange(value, today), today),
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default DateRangeField;
