import { setTimeout } from 'node:timers/promises';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';
const SERIALIZATION_FAILURE = '40001';
const DEADLOCK_DETECTED = '40P01';

/** An attempt fails only when another request succeeds, so this limit takes as many writers on one row. */
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_STEP_MS = 5;

function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    [UNIQUE_VIOLATION, SERIALIZATION_FAILURE, DEADLOCK_DETECTED].includes(
      error.code ?? '',
    )
  );
}

/** Runs `readAndWrite` again when its one atomic write collides with a concurrent transaction, whose rows it then reads. */
export async function retryWriteConflicts<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await setTimeout(Math.random() * attemptCount * RETRY_DELAY_STEP_MS);
    }
  }
}
