import {WORKOUT_ACTIVITIES} from '../../../protocol/catalog/workoutActivities';
import {SECOND_MS} from '../../../protocol/durations';
import type {SampleEntry} from '../../health/HealthEntry';
import type {ExportElement} from './ExportElement';
import {readSampleFields} from './readSampleFields';
import type {WarningLog} from './WarningLog';

/** `HKWorkoutActivityType.other` */
const OTHER_ACTIVITY = 3000;

const RAW_ACTIVITIES_BY_LOWER_CASE_NAME = new Map(
  Object.entries(WORKOUT_ACTIVITIES).map(([rawValue, activity]) => [
    `HKWorkoutActivityType${activity}`.toLowerCase(),
    Number(rawValue),
  ]),
);

interface TotalSource {
  attributeName: string;
  statisticTypePrefix: string;
  unit: string;
}

const ENERGY_SOURCE: TotalSource = {
  attributeName: 'totalEnergyBurned',
  statisticTypePrefix: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  unit: 'kcal',
};

const DISTANCE_SOURCE: TotalSource = {
  attributeName: 'totalDistance',
  statisticTypePrefix: 'HKQuantityTypeIdentifierDistance',
  unit: 'm',
};

/** Since iOS 16 a total is in WorkoutStatistics children, with one distance per sport. */
function readTotal(
  workout: ExportElement,
  {attributeName, statisticTypePrefix, unit}: TotalSource,
): number {
  const statistics = workout.children.filter(
    child =>
      child.name === 'WorkoutStatistics' &&
      child.readText('type').startsWith(statisticTypePrefix) &&
      child.hasAttribute('sum'),
  );
  if (statistics.length === 0 && workout.hasAttribute(attributeName)) {
    return workout.readQuantity(
      attributeName,
      workout.readText(`${attributeName}Unit`),
      unit,
    );
  }

  return statistics.reduce(
    (total, statistic) =>
      total + statistic.readQuantity('sum', statistic.readText('unit'), unit),
    0,
  );
}

function readRawActivity(
  workout: ExportElement,
  warningLog: WarningLog,
): number {
  const name = workout.readText('workoutActivityType');
  const rawActivity = RAW_ACTIVITIES_BY_LOWER_CASE_NAME.get(name.toLowerCase());

  if (rawActivity === undefined) {
    warningLog.addWarning(
      workout,
      `${workout.formatAttribute('workoutActivityType')} is unknown and is read as "other"`,
    );
  }
  return rawActivity ?? OTHER_ACTIVITY;
}

export function convertWorkout(
  workout: ExportElement,
  warningLog: WarningLog,
): SampleEntry {
  const fields = readSampleFields(workout);
  const durationSeconds = workout.hasAttribute('duration')
    ? workout.readQuantity(
        'duration',
        workout.readText('durationUnit', 'min'),
        's',
      )
    : (fields.endMs - fields.startMs) / SECOND_MS;

  return {
    typeId: 'workout',
    value: readRawActivity(workout, warningLog),
    ...fields,
    workout: {
      durationSeconds,
      energyKcal: readTotal(workout, ENERGY_SOURCE),
      distanceMeters: readTotal(workout, DISTANCE_SOURCE),
    },
  };
}
