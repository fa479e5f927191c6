import type {TypeId} from '../../../protocol/catalog';

export const PRESET_IDS = ['wakeUp', 'fitness', 'heartAlerts'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

export const PRESET_TYPE_IDS: Record<PresetId, readonly TypeId[]> = {
  wakeUp: ['sleep', 'stepCount'],
  fitness: [
    'activityRings',
    'stepCount',
    'distanceWalkingRunning',
    'activeEnergyBurned',
    'appleExerciseTime',
    'workout',
  ],
  heartAlerts: [
    'heartRate',
    'restingHeartRate',
    'highHeartRateEvent',
    'lowHeartRateEvent',
    'irregularHeartRhythmEvent',
  ],
};
