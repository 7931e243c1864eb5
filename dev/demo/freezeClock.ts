import type { Dependencies } from '../../server/src/context';

/** Returns a copy of `context` in which services run at `time`. */
export function freezeClock<Context extends Dependencies>(
  context: Context,
  time: string,
): Context {
  return { ...context, clock: { getCurrentTime: () => new Date(time) } };
}
