import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { sitesApi } from '../../api/sitesApi';
import { sessionEnded } from '../../auth/sessionSlice';
import {
  type CacheMetadata,
  type CacheRow,
  type CacheRows,
  type CacheTables,
  EMPTY_TABLES,
  getRowId,
  listRows,
} from './cacheTables';

/** The device's copy of server data. Unsynced records are in the queue, never here. */
type CacheState = CacheTables & {
  /** Null until the session's first pull. */
  metadata: CacheMetadata | null;
  /** Cached sites whose rows are still only in storage. Start-up loads one site. */
  unloadedSiteIds: string[];
};

export type RestoredCache = Pick<CacheState, 'metadata' | 'unloadedSiteIds'> & {
  rows: CacheRows;
};

export type Pull = {
  metadata: CacheMetadata;
  pages: CacheRows[];
  isFullSnapshot: boolean;
};

const initialState: CacheState = {
  ...EMPTY_TABLES,
  metadata: null,
  unloadedSiteIds: [],
};

/** Copies only the tables that change, so that selectors over the others stay memoised. */
function upsertRows(state: CacheState, pages: CacheRows[]): CacheState {
  const changedTables: Record<string, Record<string, CacheRow>> = {};
  for (const { tableName, row } of listRows(pages)) {
    changedTables[tableName] ??= { ...state[tableName] };
    changedTables[tableName][getRowId(row)] = row;
  }
  return { ...state, ...changedTables };
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheRestored(state, action: PayloadAction<RestoredCache>) {
      const { rows, metadata, unloadedSiteIds } = action.payload;
      return {
        ...upsertRows(current(state), [rows]),
        metadata,
        unloadedSiteIds,
      };
    },
    pullCompleted(state, action: PayloadAction<Pull>) {
      const { pages, metadata, isFullSnapshot } = action.payload;
      return {
        ...upsertRows(isFullSnapshot ? initialState : current(state), pages),
        metadata,
      };
    },
    rowsCached: (state, action: PayloadAction<CacheRows>) =>
      upsertRows(current(state), [action.payload]),
    rowsEvicted(state, action: PayloadAction<CacheRows>) {
      for (const { tableName, row } of listRows([action.payload])) {
        delete state[tableName][getRowId(row)];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      // A saved row shows at once, ahead of the sync that persists it.
      .addMatcher(
        sitesApi.endpoints.createSite.matchFulfilled,
        (state, { payload: site }) => {
          state.sites[site.id] = site;
        },
      ),
});

export const { cacheRestored, pullCompleted, rowsCached, rowsEvicted } =
  cacheSlice.actions;
