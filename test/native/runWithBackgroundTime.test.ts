import {backgroundTaskModule} from './support/nativeModules';

import {runWithBackgroundTime} from '../../src/native/runWithBackgroundTime';
import {flushPromises} from '../fakes/FakeClock';
import {createDeferred} from './support/createDeferred';

it('holds a background task while the operation runs', async () => {
  runWithBackgroundTime(() => createDeferred().promise);
  await flushPromises();

  expect(backgroundTaskModule.runningTaskIds.size).toBe(1);
});

it('ends only the task of the operation that finished', async () => {
  runWithBackgroundTime(() => createDeferred().promise);

  await runWithBackgroundTime(async () => {});

  expect([...backgroundTaskModule.runningTaskIds]).toEqual(['task-1']);
});

it('ends the task when the operation rejects', async () => {
  const result = runWithBackgroundTime(() =>
    Promise.reject(new Error('Sync failed')),
  );

  await expect(result).rejects.toThrow('Sync failed');
  expect(backgroundTaskModule.runningTaskIds.size).toBe(0);
});
