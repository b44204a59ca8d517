/**
 * Returns a function that resolves after a run of `runTask` that started after its call. Runs never
 * overlap, and the callers that wait during one run share the next.
 */
export function coalesceCalls<Result>(
  runTask: () => Promise<Result>,
): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return runTask();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
