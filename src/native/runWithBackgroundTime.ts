import {NativeBackgroundTask} from 'pulsehaus-health-kit';

export async function runWithBackgroundTime(
  operation: () => Promise<void>,
): Promise<void> {
  const taskId = await NativeBackgroundTask.beginTask();
  try {
    await operation();
  } finally {
    NativeBackgroundTask.endTask(taskId);
  }
}
