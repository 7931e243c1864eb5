import type { ClosureGroup } from '@trivet/domain';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import FormTextField from '../../components/form/FormTextField';
import { describeFieldError } from '../../i18n/errorMessages';

type Props = { control: Control<ClosureGroup> };

const PeriodFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: endDate, fieldState } = useController({
    control,
    name: 'endDate',
  });

  const changeStartDate = (date: string) => {
    startDate.onChange(date);
    endDate.onChange(date > endDate.value ? date : endDate.value);
  };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('closures.name')}
        placeholder={t('closures.namePlaceholder')}
        icon="moon-outline"
      />
      <DateTimeField
        mode="date"
        label={t('closures.startDate')}
        value={startDate.value}
        onChange={changeStartDate}
      />
      <DateTimeField
        mode="date"
        label={t('closures.endDate')}
        error={describeFieldError(fieldState.error?.message)}
        value={endDate.value}
        onChange={endDate.onChange}
      />
    </>
  );
};

export default PeriodFields;
