import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import MenuRow from '../../components/MenuRow';
import { joinDetails } from '../../i18n/formatters';
import { summariseContent } from '../../templates/describeTemplate';
import { describeDays } from '../describeSchedule';
import type { ScheduleEntry } from '../scheduleEntries';

type Props = { entry: ScheduleEntry; isSelected: boolean; onPress: () => void };

const ScheduleRow = ({ entry, isSelected, onPress }: Props) => {
  const { t } = useTranslation();
  const { schedule, template, name, stopReason } = entry;

  return (
    <MenuRow
      icon={getCheckIcon(template)}
      title={name}
      subtitle={joinDetails(
        describeDays(schedule),
        template && summariseContent(template),
        schedule.runsWhenClosed && t('schedules.alsoWhenClosed'),
      )}
      badge={
        stopReason
          ? {
              tone: 'neutral',
              icon: 'pause',
              label: t(`schedules.stopReasons.${stopReason}`),
            }
          : undefined
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default ScheduleRow;
