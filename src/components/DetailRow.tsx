import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';

type Props = {
  label: string;
  value: string;
};

const DetailRow = ({ label, value }: Props) => (
  <View accessible style={styles.row}>
    <AppText variant="detail" color={colors.secondaryText} style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label" style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});

export default DetailRow;
