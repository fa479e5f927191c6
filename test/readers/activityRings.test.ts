import {createActivitySummary} from '../support/samples';
import {launchConnectedApp, runSyncToEnd} from '../support/testApp';

async function syncSummary(summary) {
  const app = await launchConnectedApp(['activityRings']);
  app.healthSource.setActivitySummary(summary);

  const {payload} = await runSyncToEnd(app);
  return {app, rings: payload.values[0]};
}

describe('activity rings', () => {
  it('sends the count of closed rings and the progress of each', async () => {
    const {rings} = await syncSummary(createActivitySummary('2027-01-09'));

    expect(rings).toEqual({
      type: 'activityRings',
      value: 1,
      unit: 'count',
      start: '2027-01-09T00:00:00+01:00',
      end: '2027-01-09T09:30:00+01:00',
      details: {
        move: {value: 362, goal: 500, unit: 'kcal'},
        exercise: {value: 34, goal: 30, unit: 'min'},
        stand: {value: 4, goal: 12, unit: 'hr'},
      },
    });
  });

  it('measures the move ring in minutes in move-time mode', async () => {
    const {rings} = await syncSummary(
      createActivitySummary('2027-01-09', {
        moveMode: 'moveTime',
        moveMinutes: {value: 45, goal: 60},
      }),
    );

    expect(rings.details.move).toEqual({value: 45, goal: 60, unit: 'min'});
  });

  it('does not close a ring by rounding', async () => {
    const {rings} = await syncSummary(
      createActivitySummary('2027-01-09', {
        activeEnergyKcal: {value: 499.6, goal: 500},
      }),
    );

    expect(rings.details.move.value).toBe(499);
  });

  it('does not count a ring with goal 0', async () => {
    const {rings} = await syncSummary(
      createActivitySummary('2027-01-09', {
        exerciseMinutes: {value: 34, goal: 0},
      }),
    );

    expect(rings.value).toBe(0);
  });

  it('does not count paused rings', async () => {
    const {rings} = await syncSummary(
      createActivitySummary('2027-01-09', {isPaused: true}),
    );

    expect(rings.value).toBe(0);
  });

  it("sends zero progress with yesterday's goals until today has a summary", async () => {
    const {rings} = await syncSummary(createActivitySummary('2027-01-08'));

    expect(rings.details.exercise).toEqual({value: 0, goal: 30, unit: 'min'});
  });

  it('does not send unchanged rings again', async () => {
    const {app} = await syncSummary(createActivitySummary('2027-01-09'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toEqual([]);
  });

  it('sends changed progress', async () => {
    const {app} = await syncSummary(createActivitySummary('2027-01-09'));
    app.healthSource.setActivitySummary(
      createActivitySummary('2027-01-09', {standHours: {value: 5, goal: 12}}),
    );

    const {payload} = await runSyncToEnd(app);

    expect(payload.values[0].details.stand.value).toBe(5);
  });
});
