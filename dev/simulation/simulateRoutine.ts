import type {TypeId} from '../../protocol/catalog';
import {MINUTE_MS} from '../../protocol/durations';
import type {SampleEntry} from '../health/HealthEntry';
import {createEntry} from './createEntry';
import type {DayPlan} from './DayPlan';

interface RoutineEvent {
  localTimes: string[];
  durationMinutes?: number;
  /** The range of each sample's value, in the type's `healthKitUnit`. */
  valueRanges: {typeId: TypeId; min: number; max: number}[];
}

const ROUTINE_EVENTS: RoutineEvent[] = [
  {
    localTimes: ['06:15'],
    valueRanges: [
      {typeId: 'respiratoryRate', min: 13, max: 16},
      {typeId: 'appleSleepingWristTemperature', min: 35.6, max: 36.1},
      {typeId: 'restingHeartRate', min: 52, max: 58},
    ],
  },
  {
    localTimes: ['02:12', '06:12', '10:12', '14:12', '20:12'],
    valueRanges: [
      {typeId: 'oxygenSaturation', min: 0.96, max: 0.99},
      {typeId: 'heartRateVariabilitySDNN', min: 38, max: 66},
    ],
  },
  {
    localTimes: ['07:25'],
    valueRanges: [
      {typeId: 'bodyMass', min: 64.1, max: 64.9},
      {typeId: 'bodyMassIndex', min: 22.2, max: 22.4},
      {typeId: 'bodyFatPercentage', min: 0.24, max: 0.25},
      {typeId: 'basalBodyTemperature', min: 36.3, max: 36.7},
      {typeId: 'bloodPressureSystolic', min: 112, max: 124},
      {typeId: 'bloodPressureDiastolic', min: 70, max: 80},
    ],
  },
  {
    localTimes: ['07:45', '12:20', '19:15'],
    valueRanges: [
      {typeId: 'dietaryEnergyConsumed', min: 560, max: 780},
      {typeId: 'dietaryCarbohydrates', min: 65, max: 95},
      {typeId: 'dietaryProtein', min: 22, max: 36},
      {typeId: 'dietaryFatTotal', min: 18, max: 30},
      {typeId: 'dietaryFiber', min: 6, max: 12},
      {typeId: 'dietaryWater', min: 450, max: 750},
    ],
  },
  {
    localTimes: ['07:45', '13:30'],
    valueRanges: [{typeId: 'dietaryCaffeine', min: 65, max: 95}],
  },
  {
    localTimes: ['07:55', '22:15'],
    durationMinutes: 2,
    valueRanges: [{typeId: 'toothbrushingEvent', min: 0, max: 0}],
  },
  {
    localTimes: ['07:30', '21:45'],
    durationMinutes: 10,
    valueRanges: [{typeId: 'mindfulSession', min: 0, max: 0}],
  },
  {
    localTimes: ['08:10', '12:40'],
    durationMinutes: 10,
    valueRanges: [
      {typeId: 'walkingSpeed', min: 1.3, max: 1.5},
      {typeId: 'walkingStepLength', min: 70, max: 78},
      {typeId: 'walkingDoubleSupportPercentage', min: 0.26, max: 0.29},
      {typeId: 'walkingAsymmetryPercentage', min: 0, max: 0.03},
      {typeId: 'walkingHeartRateAverage', min: 92, max: 104},
      {typeId: 'vo2Max', min: 41.5, max: 42.5},
      {typeId: 'headphoneAudioExposure', min: 62, max: 74},
    ],
  },
  {
    localTimes: ['08:00', '11:00', '14:00', '17:00', '20:00'],
    durationMinutes: 30,
    valueRanges: [{typeId: 'environmentalAudioExposure', min: 48, max: 70}],
  },
];

const CYCLE_DAY_COUNT = 28;

/** The raw `HKCategoryValueMenstrualFlow` of each day of a period: medium, heavy, medium, light. */
const PERIOD_FLOW_VALUES = [3, 4, 3, 2];

/** Measurements, meals and habits that recur at the same times. */
export function simulateRoutine(plan: DayPlan): SampleEntry[] {
  const entries: SampleEntry[] = [];

  for (const {localTimes, durationMinutes = 0, valueRanges} of ROUTINE_EVENTS) {
    for (const localTime of localTimes) {
      const startMs = plan.getTimeMs(localTime);
      const interval = {startMs, endMs: startMs + durationMinutes * MINUTE_MS};

      for (const {typeId, min, max} of valueRanges) {
        entries.push(
          createEntry(typeId, plan.generateNumber(min, max), interval),
        );
      }
    }
  }

  const flowValue = PERIOD_FLOW_VALUES[plan.dayNumber % CYCLE_DAY_COUNT];
  if (flowValue !== undefined) {
    entries.push(
      createEntry('menstrualFlow', flowValue, plan.getTimeMs('07:25')),
    );
  }
  return entries;
}
