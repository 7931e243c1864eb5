const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that devices do not all retry together after an outage. */
export function getRetryDelayMs(
  failureCount: number,
  randomFraction = Math.random(),
): number {
  const maxDelayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs * (1 + randomFraction)) / 2;
}
