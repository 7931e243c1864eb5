import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { joinLabels } from '../../i18n/formatters';
import { commonStyles, radii, tones } from '../../theme';
import type { FailSummary } from '../describeFailedReadings';

const FailBanner = ({ title, message }: FailSummary) => {
  useAnnouncement(joinLabels(title, message));

  return (
    <View accessible style={[commonStyles.row, styles.banner]}>
      <Icon name="warning" size={26} color={tones.fail.text} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" color={tones.fail.text}>
          {title}
        </AppText>
        <AppText variant="detail" color={tones.fail.text}>
          {message}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    padding: 14,
    borderRadius: radii.control,
    backgroundColor: tones.fail.tint,
  },
});

export default FailBanner;
