import { useTranslation } from 'react-i18next';
import {
  Image,
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { colors, spacing } from '../../theme';

const MAX_ZOOM_SCALE = 4;

type Props = { uri: string; onClose: () => void };

/** Fills the window for as long as it is mounted. Pinching zooms on iOS. */
const PhotoViewer = ({ uri, onClose }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View onAccessibilityEscape={onClose} style={styles.backdrop}>
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          alwaysBounceVertical={false}
        >
          <Image
            accessible
            aria-label={t('detailChips.photo.preview')}
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            style={{ width, height }}
          />
        </ScrollView>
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
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  closeButton: { position: 'absolute' },
});

export default PhotoViewer;
