import {
  type Frequency,
  MAX_INTERVAL_WEEKS,
  SCHOOL_WEEKDAYS,
  type Site,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/form/ChoiceField';
import Stepper from '../../components/form/Stepper';
import { useFormField } from '../../components/form/useFormField';
import MenuRow from '../../components/MenuRow';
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
  const frequency = useFormField(control, 'frequency');
  const weekdays = useFormField(control, 'weekdays');
  const times = useFormField(control, 'times');
  const interval = useFormField(control, 'intervalWeeks');
  const selectedWeekdays = weekdays.value ?? [];
  const intervalWeeks = interval.value ?? 1;
  const isWeekly = frequency.value === 'weekly';
  const isDaily = frequency.value === 'daily';

  const changeFrequency = (value: Frequency) => {
    if (value === 'weekly') {
      weekdays.onChange(selectedWeekdays.slice(0, 1));
    } else if (isWeekly || selectedWeekdays.length === 0) {
      weekdays.onChange(SCHOOL_WEEKDAYS);
    }
    frequency.onChange(value);
  };

  return (
    <>
      <ChoiceField
        {...frequency}
        label={t('schedules.editor.frequency')}
        hint={isDaily ? t('schedules.editor.dailyHint') : undefined}

        options={FREQUENCY_ORDER.map(value => ({
          value,
          label: t(`schedules.editor.frequencies.${value}`),
        }))}
        onChange={changeFrequency}
      />
      {isWeekly && (
        <Stepper
          icon="repeat-outline"
          label={t('schedules.editor.interval', { count: intervalWeeks })}
          value={intervalWeeks}
          minimum={1}
          maximum={MAX_INTERVAL_WEEKS}
          onChange={interval.onChange}
        />
      )}
      {!isDaily && (
        <WeekdayField
          role={isWeekly ? 'radio' : 'checkbox'}
          label={t(
            isWeekly ? 'schedules.editor.weekday' : 'schedules.editor.weekdays',
          )}
          error={weekdays.error}
          weekdays={selectedWeekdays}
          onChange={weekdays.onChange}
        />
      )}
      {frequency.value === 'per_service' ? (
        <MenuRow
          icon="restaurant-outline"
          title={t('sites.services.title')}
          subtitle={describeMealServices(site)}
          onPress={() => navigation.navigate('ServiceTimesEditor', { site })}
        />
      ) : (
        <TimeListField
          label={t('schedules.editor.times')}
          error={times.error}
          times={times.value ?? []}
          onChange={times.onChange}
        />
      )}
    </>
  );
};

export default FrequencyFields;
