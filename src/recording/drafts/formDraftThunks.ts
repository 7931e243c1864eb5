import {
  compareInstants,
  getLocalDate,
  isScheduled,
  type Site,
} from '@trivet/domain';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  listKeys,
  readJsonValues,
  writeJsonValues,
} from '../../store/jsonStorage';
import type { AppThunk, RootState } from '../../store/types';
import { getAppTime } from '../../sync/correctedTime';
import { selectQueueEntry } from '../../sync/queue/queueSelectors';
import {
  type FormDraft,
  formDraftRemoved,
  formDraftsChanged,
} from './formDraftsSlice';

const DRAFT_PREFIX = 'formDraft/';

function selectIsRecordSaved(state: RootState, recordId: string): boolean {
  return (
    selectQueueEntry(state, recordId) !== undefined ||
    recordId in state.cache.records
  );
}

export function restoreFormDrafts(storage: KeyValueStorage): AppThunk {
  return async dispatch => {
    const keys = await listKeys(storage, DRAFT_PREFIX);
    dispatch(formDraftsChanged(await readJsonValues(storage, keys)));
  };
}

/** Never rejects: the form on screen still holds the values. */
export function storeFormDraft(draft: FormDraft): AppThunk {
  return (dispatch, _getState, { services: { storage, crashReporter } }) => {
    dispatch(formDraftsChanged([draft]));
    return writeJsonValues(storage, {
      [DRAFT_PREFIX + draft.instance.id]: draft,
    }).catch(error => crashReporter.recordError(error));
  };
}

/** Also deletes the draft's photo, unless its record was saved. Never rejects. */
export function removeFormDraft(instanceId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const draft = getState().formDrafts[instanceId];
    if (!draft) {
      return;
    }
    const { photoName } = draft.readingValues.details;
    dispatch(formDraftRemoved(instanceId));
    try {
      await services.storage.removeMany([DRAFT_PREFIX + instanceId]);
      if (
        photoName !== null &&
        !selectIsRecordSaved(getState(), draft.recordId)
      ) {
        await services.photos.deletePhoto(photoName);
      }
    } catch (error) {
      services.crashReporter.recordError(error);
    }
  };
}

/** An earlier date's check is reopened only for its fail, so that it does not receive today's reading. */
function isResumable({ instance, step }: FormDraft, today: string): boolean {
  return (
    !isScheduled(instance) ||
    instance.localDate >= today ||
    step === 'correctiveAction'
  );
}

/** Returns the site's latest unsaved draft, and removes those left by a crash just after their save. */
export function findDraftToResume(site: Site): AppThunk<FormDraft | undefined> {
  return (dispatch, getState) => {
    for (const draft of Object.values(getState().formDrafts)) {
      if (selectIsRecordSaved(getState(), draft.recordId)) {
        dispatch(removeFormDraft(draft.instance.id));
      }
    }
    const today = getLocalDate(dispatch(getAppTime()), site.timezone);
    return Object.values(getState().formDrafts)
      .filter(
        draft => draft.instance.siteId === site.id && isResumable(draft, today),
      )
      .sort((first, second) =>
        compareInstants(first.startedAt, second.startedAt),
      )
      .at(-1);
  };
}
