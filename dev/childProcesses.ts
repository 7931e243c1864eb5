import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs the TypeScript module at `mainPath`, which receives `input` as JSON in `process.argv[2]`. */
export function forkModule(
  mainPath: string,
  input: unknown,
  options?: ForkOptions,
): ChildProcess {
  return fork(mainPath, [JSON.stringify(input)], {
    ...options,
    execArgv: ['--import', 'tsx'],
  });
}

/** Rejects if `child` exits before it sends a message. */
export function waitForFirstMessage<Message>(
  child: ChildProcess,
): Promise<Message> {
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`Process ${child.pid} exited with code ${exitCode}`)),
    );
  });
}

/** Stops a `child` that exits on its 'disconnect' event. */
export async function disconnectChild(
  child: ChildProcess | undefined,
): Promise<void> {
  if (child?.connected) {
    child.disconnect();
    await once(child, 'exit');
  }
}
