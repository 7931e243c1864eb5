import { removeDuplicates } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/form/DateTimeField';
import SelectField from '../../components/form/SelectField';
import SwitchRow from '../../components/form/SwitchRow';
import { describeGracePeriod } from '../describeSchedule';
import type { ScheduleFormControl } from './useScheduleForm';

const GRACE_CHOICES_MINS = [0, 15, 30, 45, 60, 120, 240, 480, 1440];

type Props = { control: ScheduleFormControl };

const OptionFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const { field: grace } = useController({ control, name: 'graceMins' });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: runsWhenClosed } = useController({
    control,
    name: 'runsWhenClosed',
  });
  const { field: active } = useController({ control, name: 'active' });
  const graceOptions = removeDuplicates([...GRACE_CHOICES_MINS, grace.value])
    .sort((first, second) => first - second)
    .map(value => ({ value, label: describeGracePeriod(value) }));

  return (
    <>
      <SelectField
        label={t('schedules.editor.grace')}
        hint={t('schedules.editor.graceHint')}
        icon="hourglass-outline"
        options={graceOptions}
        value={grace.value}
        onChange={grace.onChange}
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
        label={t('schedules.alsoWhenClosed')}
        description={t('schedules.editor.runsWhenClosedHint')}
        value={runsWhenClosed.value === true}
        onChange={runsWhenClosed.onChange}
      />
      <SwitchRow
        label={t('schedules.editor.active')}
        description={t('schedules.editor.activeHint')}
        value={active.value === true}
        onChange={active.onChange}
      />
    </>
  );
};

export default OptionFields;
