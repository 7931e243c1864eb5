import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  commonStyles,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
  useReducedMotion,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const MessageCard = ({ message: { message, type } }: MessageComponentProps) => {
  const insets = useSafeAreaInsets();
  const isError = type === 'danger';

  return (
    <View
      style={[
        commonStyles.narrowColumn,
        styles.container,
        { marginTop: insets.top + spacing.sm },
      ]}
    >
      <Touchable
        role="alert"
        aria-label={message}
        onPress={() => hideMessage()}
        style={[commonStyles.row, styles.card, isError && styles.error]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={24}
          color={colors.inverseText}
        />
        <AppText
          variant="bodyStrong"
          color={colors.inverseText}
          style={commonStyles.fill}
        >
          {message}
        </AppText>
      </Touchable>
    </View>
  );
};

const FlashMessageHost = () => (
  <FlashMessage
    position="top"
    animated={!useReducedMotion()}
    MessageComponent={MessageCard}
  />
);

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  card: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: tones.fail.text },
});

export default FlashMessageHost;
