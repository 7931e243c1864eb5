/** Neither method throws. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  /** Reports a non-fatal error, with tokens, codes and email addresses redacted. */
  recordError(error: unknown): void;
}
