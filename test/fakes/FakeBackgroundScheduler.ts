import type {
  BackgroundRefreshStatus,
  BackgroundScheduler,
} from '../../src/lib/services/AppServices';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  refreshStatus: BackgroundRefreshStatus = 'available';
  /** Null while no task is registered. */
  intervalMinutes: number | null = null;
  hasBackgroundTime = false;
  private task: (() => Promise<void>) | null = null;

  async scheduleTask(
    intervalMinutes: number,
    task: () => Promise<void>,
  ): Promise<void> {
    this.intervalMinutes = intervalMinutes;
    this.task = task;
  }

  async cancelTask(): Promise<void> {
    this.intervalMinutes = null;
    this.task = null;
  }

  async getRefreshStatus(): Promise<BackgroundRefreshStatus> {
    return this.refreshStatus;
  }

  async runWithBackgroundTime(operation: () => Promise<void>): Promise<void> {
    this.hasBackgroundTime = true;
    try {
      await operation();
    } finally {
      this.hasBackgroundTime = false;
    }
  }

  /** Runs the registered task, as iOS does at a time of its choice. */
  async runTask(): Promise<void> {
    await this.task?.();
  }
}
