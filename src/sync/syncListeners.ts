import { setupListeners } from '@reduxjs/toolkit/query/react';
import { siteOpened } from '../settings/preferencesSlice';
import { selectCurrentSite, selectSyncSiteIds } from '../sites/siteSelectors';
import type { AppDispatch, RootState, StartListening } from '../store/types';
import { entriesStored } from './queue/queueSlice';
import { selectIsOffline } from './syncSlice';

function hasNewSite({ cache }: RootState, previousState: RootState): boolean {
  const previousSites = previousState.cache.sites;
  return (
    cache.sites !== previousSites &&
    Object.keys(cache.sites).some(id => !(id in previousSites))
  );
}

export function addSyncListeners(startListening: StartListening): void {
  // A change of sites can widen the scope to pull, and reveal queue entries to upload.
  startListening({
    predicate: (_action, state, previousState) =>
      hasNewSite(state, previousState) ||
      selectSyncSiteIds(state).join() !==
        selectSyncSiteIds(previousState).join(),
    effect: (_action, { extra }) => extra.syncScheduler.requestSync(),
  });

  startListening({
    predicate: action =>
      entriesStored.match(action) &&
      action.payload.some(entry => entry.status === 'pending'),
    effect: (_action, { extra }) => extra.syncScheduler.abortTransfer(),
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
}

/** Refetches the open screens' queries when the server is reachable again. */
export function addReconnectListener(
  startListening: StartListening,
  dispatch: AppDispatch,
): void {
  setupListeners(dispatch, (_dispatch, { onOnline }) =>
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsOffline(previousState) && !selectIsOffline(state),
      effect: () => {
        dispatch(onOnline());
      },
    }),
  );
}
