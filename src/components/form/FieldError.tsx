import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, tones } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { useAnnouncement } from '../useAnnouncement';
import { FieldErrorContext } from './FieldErrorContext';

type Props = { message: string | undefined };

const FieldError = ({ message }: Props) => {
  const errorViews = useContext(FieldErrorContext);
  useAnnouncement(message);

  const view = useRef<View>(null);
  useEffect(() => {
    const errorView = view.current;
    if (!errorView) {
      return undefined;
    }
    errorViews?.add(errorView);
    return () => {
      errorViews?.delete(errorView);
    };
  }, [errorViews, message]);

  return message ? (
    <View ref={view} collapsable={false} style={styles.row}>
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
