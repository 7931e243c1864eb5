import type { CheckRecord } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useGetPhotoUriQuery } from '../../api/recordsApi';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectQueueEntry } from '../../sync/queue/queueSelectors';
import { colors, radii } from '../../theme';
import PhotoViewer from './PhotoViewer';
import UnloadedSection from './UnloadedSection';

type Props = { record: CheckRecord };

/** Shows the device's own file until the photo is uploaded, and then the server's. */
const RecordPhoto = ({ record }: Props) => {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoName = useAppSelector(
    state => selectQueueEntry(state, record.id)?.photoName,
  );
  const isOnServer = !photoName && record.photoUri !== null;
  const query = useGetPhotoUriQuery(record.id, {
    skip: !isOnServer,
    // A stored photo never changes.
    refetchOnMountOrArgChange: false,
  });
  if (!photoName && !isOnServer) {
    return null;
  }
  const uri = photoName ? photos.getUri(photoName) : query.currentData;

  return (
    <Card title={t('detailChips.photo.title')}>
      {uri ? (
        <Touchable
          aria-label={t('records.photo.open')}
          onPress={() => setIsViewerOpen(true)}
        >
          <Image
            source={{ uri }}
            accessibilityIgnoresInvertColors
            style={styles.thumbnail}
          />
        </Touchable>
      ) : (
        <UnloadedSection
          error={query.isFetching ? undefined : query.error}
          offlineMessage={t('records.photo.needsConnection')}
          onRetry={query.refetch}
        />
      )}
      {uri && isViewerOpen ? (
        <PhotoViewer uri={uri} onClose={() => setIsViewerOpen(false)} />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});

export default RecordPhoto;
