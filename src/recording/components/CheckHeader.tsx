import { formatDate, getLocalDate, isScheduled } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../checks/Check';
import { getBadge, getStatusBadge } from '../../checks/checkBadges';
import { getCheckIcon } from '../../checks/checkIcons';
import Badge from '../../components/Badge';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import RecorderSwitch from '../../team/components/RecorderSwitch';

type Props = {
  check: Check;
  timezone: string;
  /** Replaces the template's name in the subtitle. */
  progressText?: string;
  onBack?: () => void;
};

const CheckHeader = ({
  check: { instance, template, name },
  timezone,
  progressText,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const reminderLeadMins = useAppSelector(
    state => state.preferences.reminderLeadMins,
  );
  const isToday = instance.localDate === getLocalDate(now, timezone);

  const subtitle = joinDetails(
    instance.recheckOfRecordId && t('checks.recheck'),
    !isToday && formatDate(instance.localDate, 'shortWithWeekday'),
    instance.localTime,
    progressText ?? (template?.name !== name && template?.name),
  );
  const badge = isScheduled(instance)
    ? getStatusBadge(instance, now, reminderLeadMins)
    : getBadge('adhoc');

  return (
    <ScreenHeader
      title={name}
      subtitle={subtitle}
      icon={getCheckIcon(template)}
      onBack={onBack}
      trailing={
        <>
          <Badge {...badge} />
          <RecorderSwitch siteId={instance.siteId} />
        </>
      }
    />
  );
};

export default CheckHeader;
