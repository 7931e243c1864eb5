import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { useModalTracking } from '../../components/sheets/openModals';
import { colors, spacing } from '../../theme';
import ZoomablePhoto from './ZoomablePhoto';

type Props = { uri: string; onClose: () => void };

/** Fills the window for as long as it is mounted. */
const PhotoViewer = ({ uri, onClose }: Props) => {
  useModalTracking();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={styles.backdrop}
      >
        <ZoomablePhoto uri={uri} />
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={[
            styles.closeButton,
            {
              top: insets.top + spacing.md,
              right: insets.right + spacing.gutter,
            },
          ]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  closeButton: { position: 'absolute' },
});

export default PhotoViewer;
