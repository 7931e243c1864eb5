import { type DateRange, findDateRangeErrors } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../i18n/errorMessages';
import Button from '../Button';
import DateTimeField from '../form/DateTimeField';
import SheetScrollView from '../sheets/SheetScrollView';

type Props = {
  initialRange: DateRange;
  today: string;
  onSubmit: (range: DateRange) => void;
};

const CustomRangeForm = ({ initialRange, today, onSubmit }: Props) => {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const error = describeFieldError(findDateRangeErrors(range).to);

  return (
    <SheetScrollView>
      <DateTimeField
        mode="date"
        label={t('dateRange.firstDay')}
        value={range.from}
        maximum={today}
        onChange={from => setRange({ ...range, from })}
      />
      <DateTimeField
        mode="date"
        label={t('dateRange.lastDay')}
        value={range.to}
        maximum={today}
        error={error}
        onChange={to => setRange({ ...range, to })}
      />
      <Button
        label={t('dateRange.apply')}
        isDisabled={error !== undefined}
        onPress={() => onSubmit(range)}
      />
    </SheetScrollView>
  );
};

export default CustomRangeForm;
