import { setTimeout } from 'node:timers/promises';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';
const SERIALIZATION_FAILURE = '40001';
const DEADLOCK_DETECTED = '40P01';

/** An attempt fails only when another request succeeds, so this limit takes as many writers on one row. */
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_STEP_MS = 5;

async function retryOnErrorCodes<Result>(
  errorCodes: string[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attempt();
    } catch (error) {
      const canRetry =
        error instanceof DatabaseError && errorCodes.includes(error.code ?? '');
      if (!canRetry || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await setTimeout(Math.random() * attemptCount * RETRY_DELAY_STEP_MS);
    }
  }
}

export function retryDeadlocks<Result>(
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  return retryOnErrorCodes([DEADLOCK_DETECTED], runTransaction);
}

/** Runs `readAndWrite` again when its one atomic write collides with a concurrent transaction, whose rows it then reads. */
export function retryWriteConflicts<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  return retryOnErrorCodes(
    [UNIQUE_VIOLATION, SERIALIZATION_FAILURE, DEADLOCK_DETECTED],
    readAndWrite,
  );
}
