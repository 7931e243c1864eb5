import type { User } from '@trivet/domain';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readJsonValue, writeJsonValues } from '../store/jsonStorage';

const USER_KEY = 'session/user';

export function readSessionUser(
  storage: KeyValueStorage,
): Promise<User | undefined> {
  return readJsonValue(storage, USER_KEY);
}

export function writeSessionUser(
  storage: KeyValueStorage,
  user: User,
): Promise<void> {
  return writeJsonValues(storage, { [USER_KEY]: user });
}

export function removeSessionUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([USER_KEY]);
}
