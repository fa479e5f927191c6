import type {Spec} from '../../../modules/health-kit/src/NativeBackgroundTask';

export class FakeBackgroundTaskModule implements Spec {
  readonly runningTaskIds = new Set<string>();
  private taskCount = 0;

  async beginTask() {
    const taskId = `task-${++this.taskCount}`;
    this.runningTaskIds.add(taskId);
    return taskId;
  }

  endTask(taskId) {
    this.runningTaskIds.delete(taskId);
  }
}
