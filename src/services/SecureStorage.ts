/** Secrets, held in the iOS keychain or the Android keystore. */
export interface SecureStorage {
  /** Resolves `null` for a missing key and rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
