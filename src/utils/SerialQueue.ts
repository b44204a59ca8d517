/** Runs asynchronous tasks one at a time, in order. A failed task does not block the next. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Returns the result of `task`, which starts once every earlier task has settled. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
