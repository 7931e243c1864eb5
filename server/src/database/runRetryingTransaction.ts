import { DatabaseError } from 'pg';
import type { Database } from './connection';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    (error.code === UNIQUE_VIOLATION || error.code === DEADLOCK_DETECTED)
  );
}

/** Runs `callback` once more if it collides with a concurrent transaction, whose rows it then sees. */
export async function runRetryingTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(callback);
  } catch (error) {
    if (isWriteConflict(error)) {
      return database.transaction().execute(callback);
    }
    throw error;
  }
}
