import {
  formatTemperature,
  getLimitBreach,
  type TemperatureLimits,
} from '@trivet/domain';
import { t } from 'i18next';
import Badge, { type BadgeProps } from '../../components/Badge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { describeFieldError } from '../../i18n/errorMessages';
import { describeLimits, joinLabels } from '../../i18n/formatters';
import type { ParsedTemperature } from '../readingValues';

type Props = ParsedTemperature & {
  limits: TemperatureLimits;
  outcomeBadge?: BadgeProps;
};

function getLimitBadge({
  valueC,
  errorCode,
  limits,
  outcomeBadge,
}: Props): BadgeProps {
  const errorMessage = describeFieldError(errorCode);
  if (errorMessage) {
    return { tone: 'warning', icon: 'alert-circle', label: errorMessage };
  }
  if (outcomeBadge) {
    return outcomeBadge;
  }
  if (valueC === null) {
    return {
      tone: 'neutral',
      label: t('recording.shouldBe', { limits: describeLimits(limits) }),
    };
  }
  const breach = getLimitBreach(valueC, limits);
  return breach
    ? {
        tone: 'fail',
        icon: 'warning',
        label: t(`recording.breach.${breach.direction}`, {
          difference: formatTemperature(breach.differenceC),
        }),
      }
    : {
        tone: 'pass',
        icon: 'checkmark-circle',
        label: t('recording.withinLimits'),
      };
}

/** Compares a temperature with its limits as it is typed, and announces the result. */
const LimitBadge = (props: Props) => {
  const badge = getLimitBadge(props);
  useAnnouncement(
    joinLabels(
      props.valueC !== null && formatTemperature(props.valueC),
      badge.label,
    ),
  );

  return <Badge {...badge} isLarge />;
};

export default LimitBadge;
