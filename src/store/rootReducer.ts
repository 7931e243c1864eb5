import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { sessionSlice } from '../auth/sessionSlice';
import { batchClockSlice } from '../cooling/clock/batchClockSlice';
import { coolingSlice } from '../cooling/coolingSlice';
import { permissionSlice } from '../notification/permissionSlice';
import { formDraftsSlice } from '../recording/drafts/formDraftsSlice';
import { openFormsSlice } from '../recording/drafts/openFormsSlice';
import { preferencesSlice } from '../settings/preferencesSlice';
import { cacheSlice } from '../sync/cache/cacheSlice';
import { queueSlice } from '../sync/queue/queueSlice';
import { syncSlice } from '../sync/syncSlice';
import { recorderSlice } from '../team/recorderSlice';

export const rootReducer = combineSlices(
  baseApi,
  batchClockSlice,
  cacheSlice,
  coolingSlice,
  permissionSlice,
  formDraftsSlice,
  openFormsSlice,
  preferencesSlice,
  queueSlice,
  recorderSlice,
  sessionSlice,
  syncSlice,
);
