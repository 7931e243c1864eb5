import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import { useServices } from '../../context/ServicesContext';
import { colors, commonStyles, radii } from '../../theme';
import { type PhotoField, usePhoto } from './usePhoto';

/** Opens the camera, or the preview once there is a photo. */
const PhotoChip = (field: PhotoField) => {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { canTakePhoto, takePhoto, removePhoto } = usePhoto(field);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const closePreview = () => setIsPreviewOpen(false);

  if (field.photoName === null) {
    return canTakePhoto ? (
      <Chip
        icon="camera-outline"
        label={t('detailChips.photo.title')}
        onPress={takePhoto}
      />
    ) : null;
  }

  return (
    <>
      <Chip
        icon="image-outline"
        label={t('detailChips.photo.added')}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <Sheet title={t('detailChips.photo.title')} onClose={closePreview}>
          <SheetScrollView>
            <Image
              accessible
              aria-label={t('detailChips.photo.preview')}
              source={{ uri: photos.getUri(field.photoName) }}
              resizeMode="contain"
              style={styles.photo}
            />
            <View style={commonStyles.row}>
              {canTakePhoto && (
                <Button
                  variant="secondary"
                  icon="camera-outline"
                  label={t('detailChips.photo.retake')}
                  // iOS presents the camera from this sheet, so the sheet must outlive it.
                  onPress={() => takePhoto().then(closePreview)}
                  style={commonStyles.fill}
                />
              )}
              <Button
                variant="secondary"
                icon="trash-outline"
                label={t('detailChips.photo.remove')}
                onPress={() => removePhoto().then(closePreview)}
                style={commonStyles.fill}
              />
            </View>
            <Button label={t('common.done')} onPress={closePreview} />
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
});

export default PhotoChip;
