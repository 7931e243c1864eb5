import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorMessage } from '../../components/feedback/flashMessages';
import { useServices } from '../../context/ServicesContext';

export type PhotoField = {
  photoName: string | null;
  onChange: (photoName: string | null) => unknown;
  /** Persists the form, because Android can kill the app behind the camera. */
  onBeforeCamera?: () => Promise<unknown>;
  /** Called when the camera closes without a photo. */
  onCameraCancelled?: () => void;
};

/** Takes, retakes and removes a form's photo, deleting the file that it replaces. */
export function usePhoto({
  photoName,
  onChange,
  onBeforeCamera,
  onCameraCancelled,
}: PhotoField) {
  const { t } = useTranslation();
  const { camera, photos, crashReporter } = useServices();
  const [canTakePhoto, setCanTakePhoto] = useState(false);
  const isBusy = useRef(false);

  useEffect(() => {
    camera
      .canTakePhoto()
      .then(setCanTakePhoto, error => crashReporter.recordError(error));
  }, [camera, crashReporter]);

  const replacePhoto = async (nextPhotoName: string | null) => {
    let unusedPhotoName = nextPhotoName;
    try {
      await onChange(nextPhotoName);
      unusedPhotoName = photoName;
    } finally {
      if (unusedPhotoName !== null) {
        await photos.deletePhoto(unusedPhotoName);
      }
    }
  };

  const capturePhoto = async () => {
    await onBeforeCamera?.();
    const result = await camera.takePhoto();
    if (result.status === 'taken') {
      await replacePhoto(result.photoName);
      return;
    }
    onCameraCancelled?.();
    if (result.status !== 'cancelled') {
      showErrorMessage(t(`detailChips.photo.errors.${result.status}`));
      setCanTakePhoto(result.status !== 'denied');
    }
  };

  /** Ignores a second tap while `operation` is running. */
  const runExclusively = async (operation: () => Promise<void>) => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    try {
      await operation();
    } catch (error) {
      crashReporter.recordError(error);
      showErrorMessage(t('detailChips.photo.errors.failed'));
    } finally {
      isBusy.current = false;
    }
  };

  return {
    canTakePhoto,
    takePhoto: () => runExclusively(capturePhoto),
    removePhoto: () => runExclusively(() => replacePhoto(null)),
  };
}
