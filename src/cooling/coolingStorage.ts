import type { KeyValueStorage } from '../services/KeyValueStorage';
import {
  listKeys,
  readJsonValues,
  writeJsonValues,
} from '../store/jsonStorage';
import type { CoolingDraft } from './coolingDraft';

const DRAFT_PREFIX = 'cooling/';

function getDraftKey(draft: CoolingDraft): string {
  return DRAFT_PREFIX + draft.recordId;
}

export async function readCoolingDrafts(
  storage: KeyValueStorage,
): Promise<CoolingDraft[]> {
  return readJsonValues(storage, await listKeys(storage, DRAFT_PREFIX));
}

export function writeCoolingDraft(
  storage: KeyValueStorage,
  draft: CoolingDraft,
): Promise<void> {
  return writeJsonValues(storage, { [getDraftKey(draft)]: draft });
}

export function removeCoolingDrafts(
  storage: KeyValueStorage,
  drafts: CoolingDraft[],
): Promise<void> {
  return storage.removeMany(drafts.map(getDraftKey));
}
