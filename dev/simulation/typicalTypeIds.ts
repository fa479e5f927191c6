import type {TypeId} from '../../protocol/catalog';

/** What the simulated person shares in screenshots and benchmarks. */
export const TYPICAL_TYPE_IDS: TypeId[] = [
  'activityRings',
  'stepCount',
  'distanceWalkingRunning',
  'activeEnergyBurned',
  'appleExerciseTime',
  'heartRate',
  'restingHeartRate',
  'heartRateVariabilitySDNN',
  'sleep',
  'oxygenSaturation',
  'respiratoryRate',
  'bodyMass',
  'dietaryWater',
  'workout',
];
