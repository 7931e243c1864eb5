import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readJsonValue, writeJsonValues } from '../store/jsonStorage';
import type { StartListening } from '../store/types';
import type { Preferences } from './preferencesSlice';

const PREFERENCES_KEY = 'preferences';

export async function readPreferences(
  storage: KeyValueStorage,
): Promise<Partial<Preferences>> {
  return (await readJsonValue<Preferences>(storage, PREFERENCES_KEY)) ?? {};
}

export function addPreferencesListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.preferences !== previousState.preferences,
    effect: (_action, { getState, extra }) =>
      writeJsonValues(extra.services.storage, {
        [PREFERENCES_KEY]: getState().preferences,
      }),
  });
}
