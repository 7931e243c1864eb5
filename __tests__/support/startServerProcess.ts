import path from 'node:path';
import { forkModule } from '../../dev/childProcesses';
import type { ServerControls } from './serverControls';

type PendingCall = { resolve(result: any): void; reject(error: Error): void };

/** Runs the test server in a child process, for tests under the React Native preset. */
export async function startServerProcess(
  variables: Record<string, string> = {},
  dumpPath?: string,
): Promise<ServerControls> {
  const mainPath = path.join(__dirname, 'serverProcessMain.ts');
  const child = forkModule(mainPath, [variables, dumpPath]);
  // Indexed by call id. Call 0 is the start-up, whose result is the URL.
  const calls: PendingCall[] = [];

  child.on('message', ({ callId, result, errorStack }: any) => {
    if (errorStack) {
      calls[callId].reject(new Error(errorStack));
    } else {
      calls[callId].resolve(result);
    }
  });
  const exitEvent = new Promise<void>(resolve =>
    child.on('exit', exitCode => {
      const error = new Error(`The test server exited with code ${exitCode}`);
      calls.forEach(call => call.reject(error));
      resolve();
    }),
  );

  function waitForResult() {
    return new Promise<any>((resolve, reject) =>
      calls.push({ resolve, reject }),
    );
  }

  function createRemoteMethod(method: keyof ServerControls) {
    return (...parameters: unknown[]) => {
      child.send({ callId: calls.length, method, parameters });
      return waitForResult();
    };
  }

  return {
    url: await waitForResult(),
    setTime: createRemoteMethod('setTime'),
    runJob: createRemoteMethod('runJob'),
    runQueuedJobs: createRemoteMethod('runQueuedJobs'),
    listEmails: createRemoteMethod('listEmails'),
    waitForEmail: createRemoteMethod('waitForEmail'),
    getSignInCode: createRemoteMethod('getSignInCode'),
    queryRows: createRemoteMethod('queryRows'),
    stop() {
      if (child.connected) {
        child.disconnect();
      }
      return exitEvent;
    },
  };
}
