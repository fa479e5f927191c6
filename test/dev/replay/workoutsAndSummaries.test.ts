import {createElementXml, loadElements} from './exportXml';

function createWorkoutXml(attributes, childrenXml = '') {
  return createElementXml(
    'Workout',
    {
      workoutActivityType: 'HKWorkoutActivityTypeCycling',
      startDate: '2027-01-09 08:00:00 +0100',
      endDate: '2027-01-09 09:00:00 +0100',
      ...attributes,
    },
    childrenXml,
  );
}

function createStatisticXml(typeName, sum, unit) {
  return createElementXml('WorkoutStatistics', {
    type: `HKQuantityTypeIdentifier${typeName}`,
    sum,
    unit,
  });
}

function createSummaryXml(attributes) {
  return createElementXml('ActivitySummary', {
    dateComponents: '2027-01-09',
    ...attributes,
  });
}

describe('a Workout', () => {
  it('takes its totals from attributes', async () => {
    const {entries} = await loadElements([
      createWorkoutXml({
        duration: 50,
        totalDistance: 20,
        totalDistanceUnit: 'km',
        totalEnergyBurned: 400,
        totalEnergyBurnedUnit: 'Cal',
      }),
    ]);

    expect(entries[0].workout).toEqual({
      durationSeconds: 3000,
      distanceMeters: 20_000,
      energyKcal: 400,
    });
  });

  it('takes its totals from statistics, without basal energy', async () => {
    const statisticsXml =
      createStatisticXml('ActiveEnergyBurned', 400, 'kcal') +
      createStatisticXml('BasalEnergyBurned', 80, 'kcal') +
      createStatisticXml('DistanceCycling', 20, 'km');

    const {entries} = await loadElements([createWorkoutXml({}, statisticsXml)]);

    expect(entries[0].workout).toEqual({
      durationSeconds: 3600,
      distanceMeters: 20_000,
      energyKcal: 400,
    });
  });

  it('does not add the statistics of its activities to its own', async () => {
    const distanceXml = createStatisticXml('DistanceCycling', 20, 'km');
    const activityXml = createElementXml('WorkoutActivity', {}, distanceXml);

    const {entries} = await loadElements([
      createWorkoutXml({}, activityXml + distanceXml),
    ]);

    expect(entries[0].workout.distanceMeters).toBe(20_000);
  });

  it('becomes "other" with a warning if its activity is unknown', async () => {
    const loadedExport = await loadElements([
      createWorkoutXml({workoutActivityType: 'Juggling'}),
    ]);

    expect(loadedExport).toMatchObject({
      entries: [{value: 3000}],
      warnings: [
        'Line 2: workoutActivityType="Juggling" is unknown and is read as "other"',
      ],
    });
  });
});

describe('an ActivitySummary', () => {
  it('shows its goals and no progress until 23:00', async () => {
    const {entries} = await loadElements([
      createSummaryXml({appleStandHours: 14, appleStandHoursGoal: 12}),
    ]);

    expect(entries).toMatchObject([
      {
        savedAtMs: Date.parse('2027-01-09T00:00'),
        summary: {standHours: {value: 0, goal: 12}},
      },
      {
        savedAtMs: Date.parse('2027-01-09T23:00'),
        summary: {standHours: {value: 14, goal: 12}},
      },
    ]);
  });

  it('converts both the energy and its goal from kJ', async () => {
    const {entries} = await loadElements([
      createSummaryXml({
        activeEnergyBurned: 1046,
        activeEnergyBurnedGoal: 2092,
        activeEnergyBurnedUnit: 'kJ',
      }),
    ]);

    expect(entries[1].summary.activeEnergyKcal).toEqual({
      value: expect.closeTo(250),
      goal: expect.closeTo(500),
    });
  });

  it('measures Move in minutes if it has a move time goal', async () => {
    const {entries} = await loadElements([
      createSummaryXml({appleMoveTime: 40, appleMoveTimeGoal: 90}),
    ]);

    expect(entries[1].summary.moveMode).toBe('moveTime');
  });
});
