import {createSleep} from '../support/payloads';
import {startHubWithFlow, startTestHub} from '../support/TestHub';

const ANY_TIME = {earliestTime: '00:00', latestTime: '23:59', sleepHours: 3};

describe('woke up', () => {
  it("fires with the night's figures, in the phone's time", async () => {
    const hub = await startTestHub();

    await hub.sendSleep('07:00', createSleep('06:42'));

    expect(hub.getFiredTokens()).toEqual([
      {
        asleepText: '7 h 42 min',
        asleepMinutes: 462,
        inBedMinutes: 0,
        awakeMinutes: 0,
        deepMinutes: 0,
        coreMinutes: 462,
        remMinutes: 0,
        bedtime: '23:00',
        wakeTime: '06:42',
      },
    ]);
  });

  it('waits for the whole night when half of it is saved at 03:00', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('03:05', createSleep('03:00'));
    await hub.sendSleep('07:05', createSleep('07:00'));

    expect(hub.getFiredTokens()).toMatchObject([{wakeTime: '07:00'}]);
  });

  it('does not fire again when the night is extended', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('06:05', createSleep('06:00'));
    await hub.sendSleep('07:05', createSleep('07:00'));

    expect(hub.getFiredTokens()).toMatchObject([{wakeTime: '06:00'}]);
  });

  it('decides for each Flow separately', async () => {
    const flows = [3, 7].map(sleepHours => ({
      triggerId: 'sleep_ended',
      argumentValues: {...ANY_TIME, sleepHours},
    }));
    const hub = await startTestHub({flows});

    await hub.sendSleep('03:05', createSleep('03:00'));
    await hub.sendSleep('07:05', createSleep('07:00'));

    expect(hub.getFiredTokens()).toMatchObject([
      {wakeTime: '03:00'},
      {wakeTime: '07:00'},
    ]);
  });

  it('fires again the next night', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('07:05', createSleep('07:00'));
    await hub.sendSleep(
      '2027-01-10T07:05',
      createSleep('2027-01-10T07:00', '23:00'),
    );

    expect(hub.getFiredTriggerIds()).toEqual(['sleep_ended', 'sleep_ended']);
  });

  it('only updates the values when sleep arrives hours late', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('11:30', createSleep('07:00'));

    expect(hub.getFiredTriggerIds()).toEqual([]);
    expect(hub.getValue('sleep')).toBe(480);
  });

  it("uses the device's maximum event age", async () => {
    const hub = await startTestHub();
    hub.device.settings.maxEventAgeMinutes = 300;

    await hub.sendSleep('11:30', createSleep('07:00'));

    expect(hub.getFiredTriggerIds()).toEqual(['sleep_ended']);
  });

  it('is not blocked by an earlier summary that arrived too late to fire', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('07:00', createSleep('05:10'));
    await hub.sendSleep('07:35', createSleep('07:30'));

    expect(hub.getFiredTokens()).toMatchObject([{wakeTime: '07:30'}]);
  });

  it('does not fire for a night that is entered in advance', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('01:00', createSleep('07:00'));

    expect(hub.getFiredTriggerIds()).toEqual([]);
  });

  it('does not fire when a time zone change moves the wake time into the window', async () => {
    const hub = await startTestHub();

    await hub.sendSleep('04:35', createSleep('04:30'));
    await hub.sendSleep(
      '06:00+02:00',
      createSleep('05:30+02:00', '00:00+02:00'),
    );

    expect(hub.getFiredTriggerIds()).toEqual([]);
  });

  it('accepts a window that spans midnight', async () => {
    const hub = await startHubWithFlow('sleep_ended', {
      earliestTime: '22:00',
      latestTime: '02:00',
      sleepHours: 3,
    });

    await hub.sendSleep('01:05', createSleep('01:00', '2027-01-08T18:00'));

    expect(hub.getFiredTriggerIds()).toEqual(['sleep_ended']);
  });
});

describe('sleep summary updated', () => {
  const earlierNight = createSleep('2027-01-08T07:00', '2027-01-07T23:00');

  it('fires for a new night, however late it arrives', async () => {
    const hub = await startHubWithFlow('sleep_updated');

    await hub.sendSleep('01:00', earlierNight);
    await hub.sendSleep('15:00', createSleep('06:30'));

    expect(hub.getFiredTokens()).toMatchObject([{wakeTime: '06:30'}]);
  });

  it('fires when only the time in bed changes', async () => {
    const hub = await startHubWithFlow('sleep_updated');

    await hub.sendSleep('07:05', createSleep('07:00'));
    await hub.sendSleep('07:20', {...createSleep('07:00'), inBedMinutes: 495});

    expect(hub.getFiredTokens()).toMatchObject([{inBedMinutes: 495}]);
  });

  it('does not fire for the same night in another time zone', async () => {
    const hub = await startHubWithFlow('sleep_updated');

    await hub.sendSleep('07:05', createSleep('07:00'));
    await hub.sendSleep(
      '15:00+02:00',
      createSleep('08:00+02:00', '00:00+02:00'),
    );

    expect(hub.getFiredTriggerIds()).toEqual([]);
  });

  it('does not fire when a deletion brings back an earlier night', async () => {
    const hub = await startHubWithFlow('sleep_updated');

    await hub.sendSleep('07:05', createSleep('07:00'));
    await hub.sendSleep('07:10', earlierNight);

    expect(hub.getFiredTriggerIds()).toEqual([]);
  });
});
