import type { SiteOverview } from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { commonStyles, spacing } from '../../theme';
import { listStatusBadges } from '../describeKitchen';

type Props = { overview: SiteOverview };

const StatusBadges = ({ overview }: Props) => (
  <View style={[commonStyles.wrappingRow, styles.badges]}>
    {listStatusBadges(overview).map(badge => (
      <Badge key={badge.label} {...badge} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  badges: { flexShrink: 1, gap: spacing.xs },
});

export default StatusBadges;
