import { Mutex } from 'async-mutex';

/** Runs `runTask` serially. All calls that arrive during a run share one further run. */
export function coalesceCalls(runTask: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return runTask();
    });
    return nextRun;
  };
}
