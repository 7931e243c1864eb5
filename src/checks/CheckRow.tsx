import {
  formatTemperature,
  getLocalTime,
  getRecorderName,
} from '@trivet/domain';
import { t } from 'i18next';
import WorkCard from '../components/WorkCard';
import { joinDetails } from '../i18n/formatters';
import { useAppSelector } from '../store/hooks';
import { useSyncTags } from '../sync/useSyncTags';
import { type Check, findOutcomeRecord } from './Check';
import { getStatusBadge, listCheckTags } from './checkBadges';
import { getCheckIcon } from './checkIcons';

type Props = {
  check: Check;
  now: string;
  timezone: string;
  isSelected?: boolean;
  onPress?: () => void;
};

function describeCheckKind({ instance, template }: Check): string {
  if (instance.recheckOfRecordId !== null) {
    return t('checks.recheck');
  }
  return template?.type === 'passfail'
    ? t('checks.itemCount', { count: template.items.length })
    : t(`checks.types.${template?.type ?? 'passfail'}`);
}

const CheckRow = ({ check, now, timezone, isSelected, onPress }: Props) => {
  const reminderLeadMins = useAppSelector(
    state => state.preferences.reminderLeadMins,
  );
  const record = findOutcomeRecord(check);
  const syncTags = useSyncTags(check.records);

  return (
    <WorkCard
      icon={getCheckIcon(check.template)}
      title={joinDetails(
        check.name,
        record && record.valueC !== null && formatTemperature(record.valueC),
      )}
      subtitle={
        record
          ? joinDetails(
              getLocalTime(record.deviceTime, timezone),
              getRecorderName(record),
            )
          : joinDetails(describeCheckKind(check), check.instance.localTime)
      }
      badge={getStatusBadge(check.instance, now, reminderLeadMins)}
      tags={[...listCheckTags(check), ...syncTags]}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default CheckRow;
