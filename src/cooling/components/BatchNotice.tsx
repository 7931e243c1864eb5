import { formatLimit, getCoolingLimits } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { describeCoolingFailure } from '../../checks/describeCoolingFailure';
import Notice from '../../components/Notice';
import ReminderPermissionNotice from '../../notification/components/ReminderPermissionNotice';
import FailBanner from '../../recording/components/FailBanner';
import { useAppSelector } from '../../store/hooks';
import { type CoolingDraft, getDraftProgress } from '../coolingDraft';
import { formatBatchTime } from '../coolingTimes';

type Props = { draft: CoolingDraft; now: string };

/** Describes a batch's next step. */
const BatchNotice = ({ draft, now }: Props) => {
  const { t } = useTranslation();
  const { isGranted, canScheduleExactAlarms } = useAppSelector(
    state => state.notificationPermission,
  );
  const { status, currentStage } = getDraftProgress(draft, now);

  if (status === 'cooling') {
    return isGranted && canScheduleExactAlarms ? (
      <Notice
        tone="info"
        icon="alarm-outline"
        message={t('cooling.timer.canLeave')}
      />
    ) : (
      <ReminderPermissionNotice />
    );
  }
  if (status === 'overdue') {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        message={t('cooling.timer.overdueMessage', {
          limit: formatLimit(currentStage.limitC),
          time: formatBatchTime(currentStage.deadline, now, draft.timezone),
        })}
      />
    );
  }
  const failure = describeCoolingFailure(
    draft.readings,
    getCoolingLimits(draft.template),
  );
  return failure && <FailBanner {...failure} />;
};

export default BatchNotice;
