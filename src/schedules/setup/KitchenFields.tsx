import { MAX_UNIT_COUNT, removeDuplicates } from '@trivet/domain';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import FieldRow from '../../components/form/FieldRow';
import Stepper from '../../components/form/Stepper';
import Stack from '../../components/layout/Stack';
import SectionTitle from '../../components/SectionTitle';
import { describeFieldError } from '../../i18n/errorMessages';
import TimeListField from '../components/TimeListField';
import WeekdayField from '../components/WeekdayField';
import { buildMealService, type KitchenFormControl } from './useKitchenForm';

const UNIT_FIELDS = [
  { name: 'fridgeCount', icon: 'thermometer-outline' },
  { name: 'freezerCount', icon: 'snow-outline' },
] as const;

type Props = { control: KitchenFormControl };

const KitchenFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const weekdays = useController({ control, name: 'weekdays' });
  const services = useController({ control, name: 'mealServices' });
  const mealServices = services.field.value;

  const changeServiceTimes = (times: string[]) =>
    services.field.onChange(
      times.map(
        time =>
          mealServices.find(service => service.time === time) ??
          buildMealService(time),
      ),
    );

  return (
    <>
      <Stack>
        <SectionTitle title={t('schedules.setup.units')} />
        {UNIT_FIELDS.map(({ name, icon }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Stepper
                icon={icon}
                label={t(`schedules.setup.${name}`)}
                value={field.value}
                minimum={0}
                maximum={MAX_UNIT_COUNT}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Stack>
      <Stack>
        <SectionTitle title={t('schedules.setup.hours')} />
        <WeekdayField
          label={t('schedules.editor.weekdays')}
          hint={t('schedules.setup.weekdaysHint')}
          error={describeFieldError(weekdays.fieldState.error?.message)}
          weekdays={weekdays.field.value}
          onChange={weekdays.field.onChange}
        />
      </Stack>
      <FieldRow>
        {(['openingTime', 'closingTime'] as const).map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="time"
                label={t(`schedules.setup.${name}`)}
                error={describeFieldError(fieldState.error?.message)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </FieldRow>
      <TimeListField
        label={t('sites.services.title')}
        error={describeFieldError(services.fieldState.error?.message)}
        times={removeDuplicates(mealServices.map(({ time }) => time))}
        onChange={changeServiceTimes}
      />
    </>
  );
};

export default KitchenFields;
