import {
  countDaysBetween,
  formatDate,
  type Schedule,
  type Site,
} from '@trivet/domain';
import { t } from 'i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import { colors } from '../../theme';
import type { ScheduleFormControl } from './useScheduleForm';
import { useSchedulePreview } from './useSchedulePreview';

type Props = {
  control: ScheduleFormControl;
  site: Site;
  schedule: Schedule | undefined;
};

function describeDate(localDate: string, today: string): string {
  switch (countDaysBetween(today, localDate)) {
    case 0:
      return t('schedules.editor.today');
    case 1:
      return t('schedules.editor.tomorrow');
    default:
      return formatDate(localDate, 'long');
  }
}

const NextDueCard = ({ control, site, schedule }: Props) => {
  const { today, isPaused, isDeferred, occurrences } = useSchedulePreview(
    control,
    site,
    schedule,
  );

  return (
    <Card title={t('schedules.editor.nextDue')}>
      {isDeferred && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('schedules.editor.startsTomorrow')}
        />
      )}
      {occurrences.map(({ localDate, localTime }) => (
        <DetailRow
          key={localDate + localTime}
          label={describeDate(localDate, today)}
          value={localTime}
        />
      ))}
      {occurrences.length === 0 && (
        <AppText variant="detail" color={colors.secondaryText}>
          {t(
            isPaused
              ? 'schedules.editor.nextDuePaused'
              : 'schedules.editor.nextDueIncomplete',
          )}
        </AppText>
      )}
    </Card>
  );
};

export default NextDueCard;
