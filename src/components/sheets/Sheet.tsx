import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useWindowInsets } from '../../navigation/TabInsets';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useLayout,
} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import KeyboardPaddingView from '../layout/KeyboardPaddingView';
import { useEntranceOffset } from '../useEntranceOffset';
import { useModalTracking } from './openModals';

const ENTRANCE_OFFSET = 48;

type Props = {
  title: string;
  onClose: () => void;
  /** Content that can overflow belongs in a `SheetScrollView` or a FlatList. */
  children: ReactNode;
};

/**
 * A bottom sheet on a phone and a dialog on a tablet, open for as long as it is
 * mounted. Open one at a time: iOS does not present a sibling Modal, and can
 * leave an empty one on screen when a parent and its child close together.
 */
const Sheet = ({ title, onClose, children }: Props) => {
  useModalTracking();
  const { t } = useTranslation();
  const insets = useWindowInsets();
  const { isTablet } = useLayout();
  const translateY = useEntranceOffset(ENTRANCE_OFFSET);
  const paddingBottom = isTablet ? spacing.xxl : spacing.lg + insets.bottom;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardPaddingView
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.overlay,
          isTablet && styles.centered,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            commonStyles.narrowColumn,
            styles.sheet,
            isTablet && styles.dialog,
            { paddingBottom, transform: [{ translateY }] },
          ]}
        >
          {!isTablet && <View style={styles.handle} />}
          <View style={commonStyles.row}>
            <AppText
              variant="title"
              role="heading"
              numberOfLines={4}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={commonStyles.fill}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </Animated.View>
      </KeyboardPaddingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: {
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.sheet,
    marginBottom: spacing.xxl * 2,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});

export default Sheet;
