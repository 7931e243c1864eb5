import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing } from '../theme';
import AppText from './AppText';

type Props = {
  label: string;
  value: string;
};

/** A value that does not fit beside its label starts on the next line. */
const DetailRow = ({ label, value }: Props) => (
  <View accessible style={styles.row}>
    <AppText variant="detail" color={colors.secondaryText}>
      {label}
    </AppText>
    <AppText variant="label" style={commonStyles.shrink}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});

export default DetailRow;
