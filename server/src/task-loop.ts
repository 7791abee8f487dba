import type { ServerContext } from './context';

const TASK_INTERVAL_MS = 2_000;

/** Runs every subject's due tasks periodically. Runs never overlap within a process. */
export function startTaskLoop(context: ServerContext): { runDueTasks: () => Promise<void>; stop: () => Promise<void> } {
  let lastRun = Promise.resolve();
  let isStopped = false;
  let timer = setTimeout(runAndReschedule, TASK_INTERVAL_MS);

  function runDueTasks(): Promise<void> {
    lastRun = lastRun.then(async () => {
      for (const subject of context.subjects) {
        await subject
          .runDueTasks?.(context)
          .catch((error: unknown) => context.log.error({ err: error }, 'A periodic task failed'));
      }
    });
    return lastRun;
  }

  function runAndReschedule(): void {
    void runDueTasks().then(() => {
      if (!isStopped) timer = setTimeout(runAndReschedule, TASK_INTERVAL_MS);
    });
  }

  return {
    runDueTasks,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await lastRun;
    },
  };
}
