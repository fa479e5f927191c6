import {getDataType} from '../../../protocol/catalog';
import {isRingClosed} from '../../../protocol/rings';

/** Completes `[YYYY-MM-DDT]HH:mm[±HH:mm]`. The default date is 2027-01-09 and the default offset +01:00. */
export function createTimestamp(time) {
  const [, date = '2027-01-09', timeOfDay, offset = '+01:00'] =
    /^(?:(.+)T)?(\d\d:\d\d)([+-].+)?$/.exec(time);
  return `${date}T${timeOfDay}:00${offset}`;
}

export function createPayload(sentAt, values = [], otherFields = {}) {
  return {version: 1, sentAt: createTimestamp(sentAt), values, ...otherFields};
}

export function createValue(type, value, end, start = end) {
  return {
    type,
    value,
    unit: getDataType(type).unit,
    start: createTimestamp(start),
    end: createTimestamp(end),
  };
}

export function createDailyValue(type, value, end) {
  return createValue(type, value, end, end.replace(/\d\d:\d\d/, '00:00'));
}

export function createSteps(value, end) {
  return createDailyValue('stepCount', value, end);
}

/** `extremes` is `{min, max}`, each `{value, time}`. */
export function createHeartRate(value, time, extremes = undefined) {
  const createPoint = point => ({
    value: point.value,
    timestamp: createTimestamp(point.time),
  });
  const details = extremes && {
    min: createPoint(extremes.min),
    max: createPoint(extremes.max),
  };

  return {...createValue('heartRate', value, time), details};
}

export function createWorkout(activity, start, end, totals = {}) {
  const workout = createValue('workout', activity, end, start);
  const durationMs = Date.parse(workout.end) - Date.parse(workout.start);

  return {
    ...workout,
    details: {durationMinutes: durationMs / 60_000, ...totals},
  };
}

export const CLOSED_RINGS = {move: 510, exercise: 30, stand: 12};

/** The goals are 500 kcal, 30 minutes and 12 hours. */
export function createRings({move = 0, exercise = 0, stand = 0}, end) {
  const details = {
    move: {value: move, goal: 500, unit: 'kcal'},
    exercise: {value: exercise, goal: 30, unit: 'min'},
    stand: {value: stand, goal: 12, unit: 'hr'},
  };
  const closedCount = Object.values(details).filter(isRingClosed).length;

  return {...createDailyValue('activityRings', closedCount, end), details};
}

/** Creates a night of uninterrupted core sleep. */
export function createSleep(wakeTime, bedtime = '2027-01-08T23:00') {
  const times = {
    bedtime: createTimestamp(bedtime),
    wakeTime: createTimestamp(wakeTime),
  };
  const minutes =
    (Date.parse(times.wakeTime) - Date.parse(times.bedtime)) / 60_000;

  return {
    nightDate: times.wakeTime.slice(0, 10),
    asleepMinutes: minutes,
    inBedMinutes: 0,
    awakeMinutes: 0,
    ...times,
    stages: {core: minutes, deep: 0, rem: 0, unspecified: 0},
  };
}
