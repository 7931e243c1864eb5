import { removeDuplicates } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import SelectField from '../../components/form/SelectField';
import SwitchRow from '../../components/form/SwitchRow';
import { useFormField } from '../../components/form/useFormField';
import { describeGracePeriod } from '../describeSchedule';
import type { ScheduleFormControl } from './useScheduleForm';

const GRACE_CHOICES_MINS = [0, 15, 30, 45, 60, 120, 240, 480, 1440];

type Props = { control: ScheduleFormControl };

const OptionFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const grace = useFormField(control, 'graceMins');
  const startDate = useFormField(control, 'startDate');
  const runsWhenClosed = useFormField(control, 'runsWhenClosed');
  const active = useFormField(control, 'active');
  const graceOptions = removeDuplicates([...GRACE_CHOICES_MINS, grace.value])
    .sort((first, second) => first - second)
    .map(value => ({ value, label: describeGracePeriod(value) }));

  return (
    <>
      <SelectField
        {...grace}
        label={t('schedules.editor.grace')}
        hint={t('schedules.editor.graceHint')}
        icon="hourglass-outline"
        options={graceOptions}
      />
      {startDate.value ? (
        <DateTimeField
          mode="date"
          label={t('schedules.editor.startDate')}
          value={startDate.value}
          onChange={startDate.onChange}
        />
      ) : null}
      <SwitchRow
        {...runsWhenClosed}
        label={t('schedules.alsoWhenClosed')}
        description={t('schedules.editor.runsWhenClosedHint')}
      />
      <SwitchRow
        {...active}
        label={t('schedules.editor.active')}
        description={t('schedules.editor.activeHint')}
      />
    </>
  );
};

export default OptionFields;
