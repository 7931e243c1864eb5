import {
  type CheckRecord,
  formatTemperature,
  getRecorderName,
} from '@trivet/domain';
import { View } from 'react-native';
import type { Check } from '../../checks/Check';
import { getBadge } from '../../checks/checkBadges';
import { getCheckIcon } from '../../checks/checkIcons';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import TitleBlock from '../../components/TitleBlock';
import { formatRecentTime, joinDetails } from '../../i18n/formatters';
import { selectCurrentSite } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { commonStyles, useLayout } from '../../theme';
import { useNow } from '../useNow';

type Props = { check: Check; record: CheckRecord; timezone: string };

const RecordSummary = ({ check, record, timezone }: Props) => {
  const now = useNow();
  const { hasLargeText } = useLayout();
  const otherSiteName = useAppSelector(
    state =>
      selectCurrentSite(state)?.id !== record.siteId &&
      state.cache.sites[record.siteId]?.name,
  );

  return (
    <View accessible style={commonStyles.row}>
      {!hasLargeText && <IconTile icon={getCheckIcon(check.template)} />}
      <TitleBlock
        title={check.name}
        reading={record.valueC !== null && formatTemperature(record.valueC)}
        subtitle={joinDetails(
          otherSiteName,
          getRecorderName(record),
          formatRecentTime(record.deviceTime, now, timezone),
        )}
      />
      <Badge {...getBadge(record.outcome)} />
    </View>
  );
};

export default RecordSummary;
