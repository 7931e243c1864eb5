import { StyleSheet, View } from 'react-native';
import { commonStyles, tones } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

type Props = { message: string | undefined };

const FieldError = ({ message }: Props) => {
  useAnnouncement(message);

  return message ? (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color={tones.fail.text} />
      <AppText
        role="alert"
        variant="detail"
        color={tones.fail.text}
        style={commonStyles.shrink}
      >
        {message}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});

export default FieldError;
