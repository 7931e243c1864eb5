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
import { selectActiveTeamMembers } from '../../team/teamSelectors';
import { useLayout } from '../../theme';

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
  const { isTablet } = useLayout();
  const hasTeam = useAppSelector(
    state => selectActiveTeamMembers(state, instance.siteId).length > 0,
  );
  const isToday = instance.localDate === getLocalDate(now, timezone);

  // A phone has no room for both the badge and the avatar beside the title.
  const isBadgeBelowTitle = hasTeam && !isTablet;
  const description =
    instance.adhocReason ?? (template?.name !== name && template?.name);

  const subtitle = joinDetails(
    instance.recheckOfRecordId && t('checks.recheck'),
    !isToday && formatDate(instance.localDate, 'shortWithWeekday'),
    instance.localTime,
    !isBadgeBelowTitle && (progressText ?? description),
  );
  const badge = isScheduled(instance)
    ? getStatusBadge(instance, now, reminderLeadMins)
    : getBadge('adhoc');

  return (
    <ScreenHeader
      title={name}
      subtitle={subtitle}
      subtitleBadge={isBadgeBelowTitle && <Badge {...badge} />}
      icon={getCheckIcon(template)}
      onBack={onBack}
      trailing={
        <>
          {!isBadgeBelowTitle && <Badge {...badge} />}
          {hasTeam && <RecorderSwitch siteId={instance.siteId} />}
        </>
      }
    />
  );
};

export default CheckHeader;
