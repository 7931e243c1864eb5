import { StyleSheet } from 'react-native';
import { commonStyles, spacing } from '../../theme';
import Card from '../Card';
import DetailRow from '../DetailRow';
import { useAnnouncement } from '../useAnnouncement';
import EmptyState from './EmptyState';

export type LabelledCount = { label: string; count: number };

type Props = { title: string; message: string; counts: LabelledCount[] };

/** The result of a bulk change. Counts of zero are omitted. */
const CompletedState = ({ title, message, counts }: Props) => {
  const listedCounts = counts.filter(({ count }) => count > 0);
  useAnnouncement(title);

  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="pass"
      title={title}
      message={message}
    >
      {listedCounts.length > 0 && (
        <Card style={[commonStyles.narrowColumn, styles.counts]}>
          {listedCounts.map(({ label, count }) => (
            <DetailRow
              key={label}
              label={label}
              value={count.toLocaleString()}
            />
          ))}
        </Card>
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  counts: { marginTop: spacing.md },
});

export default CompletedState;
