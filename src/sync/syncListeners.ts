import { isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { siteOpened } from '../settings/preferencesSlice';
import { selectCurrentSite, selectSyncSiteIds } from '../sites/siteSelectors';
import type { StartListening } from '../store/types';
import { selectIsOffline } from './syncSlice';

function isMutationFulfilled(action: UnknownAction): boolean {
  return (
    isFulfilled(action) &&
    action.type.startsWith(`${baseApi.reducerPath}/executeMutation`)
  );
}

export function addSyncListeners(startListening: StartListening): void {
  // A change of sites can widen the scope to pull, and reveal queue entries to upload.
  startListening({
    predicate: (action, state, previousState) =>
      isMutationFulfilled(action) ||
      Object.keys(state.cache.sites).length >
        Object.keys(previousState.cache.sites).length ||
      selectSyncSiteIds(state).join() !==
        selectSyncSiteIds(previousState).join(),
    effect: (_action, { extra }) => extra.syncScheduler.requestSync(),
  });

  // A user's only site opens without the picker, and stays open when a second one is added.
  startListening({
    predicate: (_action, state, previousState) =>
      selectCurrentSite(state)?.id !== selectCurrentSite(previousState)?.id,
    effect: (_action, { getState, dispatch }) => {
      const site = selectCurrentSite(getState());
      if (site) {
        dispatch(siteOpened(site.id));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.internalActions.onOnline());
    },
  });
}
