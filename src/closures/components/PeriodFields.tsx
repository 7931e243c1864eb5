import type { ClosureGroup } from '@trivet/domain';
import { type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import FormTextField from '../../components/form/FormTextField';
import { useFormField } from '../../components/form/useFormField';

type Props = { control: Control<ClosureGroup> };

const PeriodFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const startDate = useFormField(control, 'startDate');
  const endDate = useFormField(control, 'endDate');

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
      <DateTimeField {...endDate} mode="date" label={t('closures.endDate')} />
    </>
  );
};

export default PeriodFields;
