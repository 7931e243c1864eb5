import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../context';
import { type Logger, redactText } from '../logger';
import { enqueueJobs } from './enqueueJobs';
import { CRON_ITEMS, TASKS } from './tasks';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

/** Forwards failures without their metadata, which includes the job's payload. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.error(redactText(message));
    }
  });
}

function buildTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const [name, runTask] of Object.entries(TASKS)) {
    taskList[name] = async payload => {
      // enqueueJobs checks each payload's type against its task.
      await runTask(dependencies, payload as never);
    };
  }
  return taskList;
}

export function buildWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    connectionString: dependencies.settings.databaseUrl,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: buildTaskList(dependencies),
  };
}

async function startRunner(dependencies: Dependencies): Promise<Runner> {
  // Generates the dates that passed while no worker ran.
  await enqueueJobs(dependencies.database, 'generateInstances', [undefined]);

  const cronItems = CRON_ITEMS.map(item => ({
    ...item,
    // Periodic jobs run ahead of a backlog of emails, and jobKey keeps one of each in the queue.
    options: { priority: -1, jobKey: item.task, ...item.options },
  }));
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

async function runUntilAborted(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const abortEvent = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(dependencies);
      await Promise.race([runner.promise, abortEvent]);
      // Rejects if the runner has stopped by itself.
      await runner.stop();
    } catch (error) {
      dependencies.logger.error({ error }, 'Job worker stopped; restarting');
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

/** Runs queued and periodic jobs. It restarts the runner, which shuts down when it cannot store a job's result. */
export function startWorker(dependencies: Dependencies) {
  const controller = new AbortController();
  const completion = runUntilAborted(dependencies, controller.signal);
  return {
    stop(): Promise<void> {
      controller.abort();
      return completion;
    },
  };
}
