import { formatTemperature, getRecorderName } from '@trivet/domain';
import { t } from 'i18next';
import WorkCard from '../components/WorkCard';
import { joinDetails } from '../i18n/formatters';
import { formatTimeOnDate } from '../records/formatTimes';
import { selectBreachedNewerVersion } from '../records/recordSelectors';
import { useAppSelector } from '../store/hooks';
import { useSyncTags } from '../sync/useSyncTags';
import { type Check, findOutcomeRecord } from './Check';
import { getRowBadges } from './checkBadges';
import { getCheckIcon } from './checkIcons';

type Props = {
  check: Check;
  now: string;
  timezone: string;
  /** Set in a list of several sites. */
  siteName?: string;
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

const CheckRow = ({
  check,
  now,
  timezone,
  siteName,
  isSelected,
  onPress,
}: Props) => {
  const reminderLeadMins = useAppSelector(
    state => state.preferences.reminderLeadMins,
  );
  const { instance, records } = check;
  const failsNewerLimits = useAppSelector(state =>
    records.some(
      record =>
        record.voidedAt === null &&
        selectBreachedNewerVersion(state, record, instance),
    ),
  );
  const record = findOutcomeRecord(check);
  const valueC = record?.valueC ?? null;
  const syncTags = useSyncTags(records);
  const { badge, tags } = getRowBadges(check, {
    now,
    reminderLeadMins,
    failsNewerLimits,
  });
  const summary = record
    ? joinDetails(
        formatTimeOnDate(record.deviceTime, instance.localDate, timezone),
        getRecorderName(record),
        record.dishOrSupplier,
        instance.recheckOfRecordId && t('checks.recheck'),
      )
    : joinDetails(describeCheckKind(check), instance.localTime);

  return (
    <WorkCard
      icon={getCheckIcon(check.template)}
      title={check.name}
      reading={valueC !== null && formatTemperature(valueC)}
      subtitle={siteName ? `${siteName}\n${summary}` : summary}
      badge={badge}
      tags={[...tags, ...syncTags]}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default CheckRow;
