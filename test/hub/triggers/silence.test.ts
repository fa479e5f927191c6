import {startHubWithFlow} from '../support/TestHub';

it('fires "no data" once when the silence reaches the chosen hours', async () => {
  const hub = await startHubWithFlow('data_stopped', {silenceHours: 12});
  await hub.sendValues('08:20');

  await hub.advanceClockTo('2027-01-11T00:00');

  expect(hub.services.flow.firedFlows).toMatchObject([
    {timestamp: '2027-01-09T19:20:00.000Z', tokens: {silenceHours: 12}},
  ]);
});

it('does not fire "no data" again after a restart', async () => {
  const hub = await startHubWithFlow('data_stopped', {silenceHours: 2});
  await hub.sendValues('08:00');
  await hub.advanceClockTo('10:30');

  await hub.restart();

  expect(hub.getFiredTriggerIds()).toEqual(['data_stopped']);
});

it('fires "no data" at startup if the hours passed while the hub was off', async () => {
  const hub = await startHubWithFlow('data_stopped', {silenceHours: 2});
  await hub.sendValues('08:00');
  await hub.app.stop();
  await hub.advanceClockTo('13:30');

  await hub.start();

  expect(hub.getFiredTokens()).toEqual([{silenceHours: 5}]);
});

it('does not fire "no data" before the first sync', async () => {
  const hub = await startHubWithFlow('data_stopped', {silenceHours: 2});

  await hub.advanceClockTo('2027-01-02T00:00');

  expect(hub.getFiredTriggerIds()).toEqual([]);
});

it('fires "data resumed" only after a silence of the chosen length', async () => {
  const hub = await startHubWithFlow('data_resumed', {silenceHours: 12});

  for (const time of ['01:00', '08:00', '21:00', '21:15']) {
    await hub.sendValues(time);
  }

  expect(hub.getFiredTokens()).toEqual([{silenceHours: 13}]);
});
