import { Animated, StyleSheet } from 'react-native';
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
  useLayout,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { useEntranceOffset } from '../useEntranceOffset';

const MessageCard = ({ message: { message, type } }: MessageComponentProps) => {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const translateY = useEntranceOffset(-spacing.xxl);
  const isError = type === 'danger';

  return (
    <Animated.View
      style={[
        commonStyles.narrowColumn,
        styles.container,
        { marginTop: insets.top + spacing.sm, transform: [{ translateY }] },
      ]}
    >
      <Touchable
        role="alert"
        aria-label={message}
        onPress={() => hideMessage()}
        style={[
          commonStyles.row,
          styles.card,
          isTablet && styles.compact,
          isError && styles.error,
        ]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={24}
          color={colors.inverseText}
        />
        <AppText
          variant="bodyStrong"
          color={colors.inverseText}
          style={commonStyles.shrink}
        >
          {message}
        </AppText>
      </Touchable>
    </Animated.View>
  );
};

const FlashMessageHost = () => (
  <FlashMessage
    position="top"
    // The library drops a message that arrives during the previous one's exit animation.
    animated={false}
    MessageComponent={MessageCard}
  />
);

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  card: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  compact: { alignSelf: 'center', maxWidth: '100%' },
  error: { backgroundColor: tones.fail.text },
});

export default FlashMessageHost;
