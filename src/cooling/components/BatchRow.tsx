import type { CoolingProgress } from '@trivet/domain';
import { t } from 'i18next';
import { getBadge } from '../../checks/checkBadges';
import { getCheckIcon } from '../../checks/checkIcons';
import type { BadgeProps } from '../../components/Badge';
import WorkCard from '../../components/WorkCard';
import {
  COOLING_LEAD_MINS,
  type CoolingDraft,
  getDraftProgress,
} from '../coolingDraft';
import { describeDeadline, formatShortDuration } from '../coolingTimes';

type Props = {
  draft: CoolingDraft;
  now: string;
  isSelected: boolean;
  onPress: () => void;
};

function getBatchBadge({ status, remainingMins }: CoolingProgress): BadgeProps {
  switch (status) {
    case 'cooling':
      return {
        tone: remainingMins > COOLING_LEAD_MINS ? 'info' : 'warning',
        icon: 'timer',
        label:
          remainingMins > 0
            ? formatShortDuration(remainingMins)
            : t('checks.badges.due'),
      };
    case 'overdue':
      return getBadge('overdue');
    case 'passed':
      return getBadge('pass');
    case 'failed':
      return getBadge('fail');
  }
}

/** An open batch on Today, with its next deadline. */
const BatchRow = ({ draft, now, ...cardProps }: Props) => {
  const progress = getDraftProgress(draft, now);
  const { status, currentStage } = progress;

  return (
    <WorkCard
      {...cardProps}
      icon={getCheckIcon(draft.template)}
      title={draft.dish}
      subtitle={
        status === 'passed' || status === 'failed'
          ? t(`cooling.nextStep.${status}`)
          : describeDeadline(currentStage, draft.timezone, now)
      }
      badge={getBatchBadge(progress)}
    />
  );
};

export default BatchRow;
