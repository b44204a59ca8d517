import { SerialQueue } from './SerialQueue';

/**
 * Returns a function that resolves after a run of `task` that started after its call. Runs never
 * overlap, and the callers that wait during one run share the next.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const queue = new SerialQueue();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= queue.runTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
