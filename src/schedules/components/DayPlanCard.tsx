import { formatDate, type Site } from '@trivet/domain';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import { joinLabels } from '../../i18n/formatters';
import { commonStyles, spacing } from '../../theme';
import { groupEntriesByTime, type ScheduleEntry } from '../scheduleEntries';

type Props = { site: Site; localDate: string; entries: ScheduleEntry[] };

/** Summarises the `entries` that are due on `localDate`, in time order. */
const DayPlanCard = ({ site, localDate, entries }: Props) => (
  <Card
    title={formatDate(localDate, 'long')}
    style={[commonStyles.narrowColumn, styles.card]}
  >
    {groupEntriesByTime(entries, site).map(({ key, title, data }) => (
      <DetailRow
        key={key}
        label={title}
        value={joinLabels(...data.map(entry => entry.name))}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});

export default DayPlanCard;
