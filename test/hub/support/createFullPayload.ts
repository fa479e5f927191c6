import {
  DATA_TYPES,
  isDailyType,
  isNumericType,
} from '../../../protocol/catalog';
import {isScalarTypeId} from '../../../protocol/payload';
import {
  CLOSED_RINGS,
  createDailyValue,
  createHeartRate,
  createPayload,
  createRings,
  createSleep,
  createValue,
  createWorkout,
} from './payloads';

/** Creates a request, sent at 08:00 on `date`, with every type. Each numeric scalar has `amount`. */
export function createFullPayload(date, amount) {
  const end = `${date}T07:55`;

  const scalarValues = DATA_TYPES.filter(({typeId}) =>
    isScalarTypeId(typeId),
  ).map(dataType => {
    const value = isNumericType(dataType) ? amount : 'unspecified';
    return isDailyType(dataType)
      ? createDailyValue(dataType.typeId, value, end)
      : createValue(dataType.typeId, value, end);
  });
  const values = [
    ...scalarValues,
    createHeartRate(amount, end),
    createRings(CLOSED_RINGS, end),
    createWorkout('running', `${date}T07:20`, end, {
      energyKcal: 320,
      distanceKm: 5.2,
    }),
  ];
  const sleep = {
    ...createSleep(`${date}T07:00`, `${date}T00:00`),
    inBedMinutes: 440,
  };

  return createPayload(`${date}T08:00`, values, {sleep});
}
