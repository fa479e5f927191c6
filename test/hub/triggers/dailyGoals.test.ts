import {CLOSED_RINGS, createRings, createSteps} from '../support/payloads';
import {startHubWithFlow, startTestHub} from '../support/TestHub';

/** Sends each total in its own request, and returns the hub with a Flow for 10,000 steps. */
async function sendStepTotals(totalsByTime) {
  const hub = await startHubWithFlow('step_goal_reached', {steps: 10_000});
  for (const [time, total] of Object.entries(totalsByTime)) {
    await hub.sendValues(time, createSteps(total, time));
  }
  return hub;
}

async function sendRings(hub, progressByTime) {
  for (const [time, progress] of Object.entries(progressByTime)) {
    await hub.sendValues(time, createRings(progress, time));
  }
}

describe('step goal reached', () => {
  it('fires when the total equals the goal', async () => {
    const hub = await sendStepTotals({
      '10:00': 9000,
      '11:00': 10_000,
      '12:00': 11_000,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_000}]);
  });

  it("does not fire for the type's first value", async () => {
    const hub = await sendStepTotals({'10:00': 12_000, '11:00': 13_000});

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire again after a correction lowers the total', async () => {
    const hub = await sendStepTotals({
      '10:00': 9000,
      '11:00': 10_100,
      '12:00': 9800,
      '13:00': 10_300,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_100}]);
  });

  it("fires for the next day's first total", async () => {
    const hub = await sendStepTotals({
      '22:00': 14_000,
      '2027-01-10T15:00': 10_500,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_500}]);
  });

  it('fires on the first day of daylight saving time', async () => {
    const hub = await sendStepTotals({
      '2027-03-27T22:00': 4000,
      '2027-03-28T15:00+02:00': 10_500,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_500}]);
  });

  it("does not fire for yesterday's total that arrives today", async () => {
    const hub = await sendStepTotals({'22:00': 9000});

    await hub.sendValues(
      '2027-01-10T07:00',
      createSteps(10_400, '23:50'),
      createSteps(40, '2027-01-10T06:58'),
    );

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire again when travel moves the same steps to the next date', async () => {
    const hub = await sendStepTotals({
      '17:00': 100,
      '20:00': 10_400,
      '2027-01-10T05:00+09:00': 10_400,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_400}]);
  });

  it('does not fire again for those steps once both time zones have the new date', async () => {
    const hub = await sendStepTotals({
      '17:00': 100,
      '20:00': 10_400,
      '2027-01-10T16:00+09:00': 10_900,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_400}]);
  });

  it('does not fire for a total that a time zone change alone has raised', async () => {
    const hub = await sendStepTotals({'12:00': 6000});

    await hub.sendValues('21:00+09:00', createSteps(11_000, '20:00+09:00'));

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('fires after a flight west, although the date has changed at home', async () => {
    const hub = await sendStepTotals({'12:00': 4000, '19:00-05:00': 10_500});

    expect(hub.getFiredTokens()).toEqual([{steps: 10_500}]);
  });

  it('fires in the 25th hour of the day on which daylight saving time ends', async () => {
    const hub = await sendStepTotals({
      '2027-10-30T22:00+02:00': 12_000,
      '2027-10-31T23:30': 10_500,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_500}]);
  });

  it('does not fire again when travel returns to a date', async () => {
    const hub = await sendStepTotals({
      '10:00': 100,
      '20:00': 10_400,
      '2027-01-10T00:30': 0,
      '19:00-05:00': 9000,
      '21:00-05:00': 10_900,
    });

    expect(hub.getFiredTokens()).toEqual([{steps: 10_400}]);
  });
});

describe('rings', () => {
  it('fires "all three" when the last ring closes', async () => {
    const hub = await startTestHub();

    await sendRings(hub, {
      '18:00': {...CLOSED_RINGS, stand: 11},
      '19:00': CLOSED_RINGS,
    });

    expect(hub.getFiredTokens()).toEqual([
      {move: 510, exerciseMinutes: 30, standHours: 12},
    ]);
  });

  it('fires once per date, even if a ring reopens', async () => {
    const hub = await startTestHub();

    await sendRings(hub, {
      '18:00': {},
      '19:00': CLOSED_RINGS,
      '20:00': {...CLOSED_RINGS, move: 480},
      '21:00': CLOSED_RINGS,
    });

    expect(hub.getFiredTriggerIds()).toEqual(['all_rings_closed']);
  });

  it('fires "any ring" for each ring that closes', async () => {
    const hub = await startHubWithFlow('ring_closed', {ring: 'any'});

    await sendRings(hub, {'18:00': {exercise: 30}, '19:00': CLOSED_RINGS});

    expect(hub.getFiredTokens()).toEqual([
      {ring: 'Move', value: 510, goal: 500},
      {ring: 'Stand', value: 12, goal: 12},
    ]);
  });

  it('fires for the chosen ring only', async () => {
    const hub = await startHubWithFlow('ring_closed', {ring: 'exercise'});

    await sendRings(hub, {'18:00': {}, '19:00': CLOSED_RINGS});

    expect(hub.getFiredTokens()).toMatchObject([{ring: 'Exercise'}]);
  });
});
