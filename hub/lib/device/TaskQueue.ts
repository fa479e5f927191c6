/** Runs tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastSettlement: Promise<unknown> = Promise.resolve();

  /** A rejection goes to the caller, and does not stop later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastSettlement.then(task);
    this.lastSettlement = Promise.allSettled([result]);
    return result;
  }

  /** Resolves when every task that was added before this call has settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastSettlement;
  }
}
