import type { AppThunk, RootState } from '../../store/types';

function listUsedPhotoNames({ queue, coolingDrafts, formDrafts }: RootState) {
  return [
    ...queue.orderedEntries,
    ...Object.values(coolingDrafts).map(draft => draft.details),
    ...Object.values(formDrafts).map(draft => draft.readingValues.details),
  ].map(({ photoName }) => photoName);
}

/** Deletes the photos that a killed process took but never stored in a draft. Never rejects. */
export function deleteOrphanedPhotos(): AppThunk {
  return async (
    _dispatch,
    getState,
    { services: { photos, crashReporter } },
  ) => {
    // An unreadable entry can refer to any photo.
    if (getState().queue.unreadableKeys.length > 0) {
      return;
    }
    try {
      for (const photoName of await photos.listPhotoNames()) {
        if (!listUsedPhotoNames(getState()).includes(photoName)) {
          await photos.deletePhoto(photoName);
        }
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
}
