import { MAX_UNIT_COUNT, removeDuplicates } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import FieldRow from '../../components/form/FieldRow';
import Stepper from '../../components/form/Stepper';
import { useFormField } from '../../components/form/useFormField';
import Stack from '../../components/layout/Stack';
import SectionTitle from '../../components/SectionTitle';
import TimeListField from '../components/TimeListField';
import WeekdayField from '../components/WeekdayField';
import { buildMealService, type KitchenFormControl } from './useKitchenForm';

type Props = { control: KitchenFormControl };

const KitchenFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const fridgeCount = useFormField(control, 'fridgeCount');
  const freezerCount = useFormField(control, 'freezerCount');
  const weekdays = useFormField(control, 'weekdays');
  const openingTime = useFormField(control, 'openingTime');
  const closingTime = useFormField(control, 'closingTime');
  const services = useFormField(control, 'mealServices');
  const mealServices = services.value;

  const changeServiceTimes = (times: string[]) =>
    services.onChange(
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
        <Stepper
          {...fridgeCount}
          icon="thermometer-outline"
          label={t('schedules.setup.fridgeCount')}
          minimum={0}
          maximum={MAX_UNIT_COUNT}
        />
        <Stepper
          {...freezerCount}
          icon="snow-outline"
          label={t('schedules.setup.freezerCount')}
          minimum={0}
          maximum={MAX_UNIT_COUNT}
        />
      </Stack>
      <Stack>
        <SectionTitle title={t('schedules.setup.hours')} />
        <WeekdayField
          label={t('schedules.editor.weekdays')}
          hint={t('schedules.setup.weekdaysHint')}
          error={weekdays.error}
          weekdays={weekdays.value}
          onChange={weekdays.onChange}
        />
      </Stack>
      <FieldRow>
        <DateTimeField
          {...openingTime}
          mode="time"
          label={t('schedules.setup.openingTime')}
        />
        <DateTimeField
          {...closingTime}
          mode="time"
          label={t('schedules.setup.closingTime')}
        />
      </FieldRow>
      <TimeListField
        label={t('sites.services.title')}
        error={services.error}
        times={removeDuplicates(mealServices.map(({ time }) => time))}
        onChange={changeServiceTimes}
      />
    </>
  );
};

export default KitchenFields;
