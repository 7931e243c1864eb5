import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing, type Tone } from '../theme';
import AppText from './AppText';
import Badge from './Badge';

type Props = {
  title: string;
  count?: number;
  tone?: Tone;
};

const SectionTitle = ({ title, count, tone = 'neutral' }: Props) => (
  <View style={[commonStyles.row, styles.row]}>
    <AppText variant="section" role="heading" style={commonStyles.shrink}>
      {title}
    </AppText>
    {count !== undefined && <Badge label={String(count)} tone={tone} />}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.xs },
});

export default SectionTitle;
