import { formatPercent } from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import { getCompletionTone } from '../../checks/completionTone';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import { commonStyles, tones } from '../../theme';
import { describeCompletion } from '../describeKitchen';

type Props = { percent: number | null };

const CompletionMeter = ({ percent }: Props) => (
  <View style={commonStyles.row}>
    <AppText variant="bodyStrong" style={styles.percent}>
      {formatPercent(percent)}
    </AppText>
    <View style={commonStyles.fill}>
      <ProgressBar
        label={describeCompletion(percent)}
        progress={(percent ?? 0) / 100}
        color={tones[getCompletionTone(percent)].solid}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  percent: { minWidth: 46 },
});

export default CompletionMeter;
