import {
  type Frequency,
  MAX_INTERVAL_WEEKS,
  SCHOOL_WEEKDAYS,
  type Site,
} from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/form/ChoiceChips';
import Field from '../../components/form/Field';
import Stepper from '../../components/form/Stepper';
import MenuRow from '../../components/MenuRow';
import { describeFieldError } from '../../i18n/errorMessages';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { describeMealServices } from '../../sites/siteOptions';
import TimeListField from '../components/TimeListField';
import WeekdayField from '../components/WeekdayField';
import type { ScheduleFormControl } from './useScheduleForm';

const FREQUENCY_ORDER: Frequency[] = [
  'weekdays',
  'per_service',
  'weekly',
  'daily',
];

type Props = { control: ScheduleFormControl; site: Site };

const FrequencyFields = ({ control, site }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const frequency = useController({ control, name: 'frequency' });
  const weekdays = useController({ control, name: 'weekdays' });
  const times = useController({ control, name: 'times' });
  const interval = useController({ control, name: 'intervalWeeks' });
  const selectedWeekdays = weekdays.field.value ?? [];
  const intervalWeeks = interval.field.value ?? 1;
  const isWeekly = frequency.field.value === 'weekly';
  const isDaily = frequency.field.value === 'daily';

  const changeFrequency = (value: Frequency) => {
    if (value === 'weekly') {
      weekdays.field.onChange(selectedWeekdays.slice(0, 1));
    } else if (isWeekly || selectedWeekdays.length === 0) {
      weekdays.field.onChange(SCHOOL_WEEKDAYS);
    }
    frequency.field.onChange(value);
  };

  return (
    <>
      <Field
        label={t('schedules.editor.frequency')}
        hint={isDaily ? t('schedules.editor.dailyHint') : undefined}
        error={describeFieldError(frequency.fieldState.error?.message)}
      >
        <ChoiceChips
          options={FREQUENCY_ORDER.map(value => ({
            value,
            label: t(`schedules.editor.frequencies.${value}`),
          }))}
          value={frequency.field.value}
          onChange={changeFrequency}
        />
      </Field>
      {isWeekly && (
        <Stepper
          icon="repeat-outline"
          label={t('schedules.editor.interval', { count: intervalWeeks })}
          value={intervalWeeks}
          minimum={1}
          maximum={MAX_INTERVAL_WEEKS}
          onChange={interval.field.onChange}
        />
      )}
      {!isDaily && (
        <WeekdayField
          role={isWeekly ? 'radio' : 'checkbox'}
          label={t(
            isWeekly ? 'schedules.editor.weekday' : 'schedules.editor.weekdays',
          )}
          error={describeFieldError(weekdays.fieldState.error?.message)}
          weekdays={selectedWeekdays}
          onChange={weekdays.field.onChange}
        />
      )}
      {frequency.field.value === 'per_service' ? (
        <MenuRow
          icon="restaurant-outline"
          title={t('sites.services.title')}
          subtitle={describeMealServices(site)}
          onPress={() => navigation.navigate('ServiceTimesEditor', { site })}
        />
      ) : (
        <TimeListField
          label={t('schedules.editor.times')}
          error={describeFieldError(times.fieldState.error?.message)}
          times={times.field.value ?? []}
          onChange={times.field.onChange}
        />
      )}
    </>
  );
};

export default FrequencyFields;
