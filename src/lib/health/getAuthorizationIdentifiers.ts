import {getDataType, type TypeId} from '../../../protocol/catalog';

/** Health treats these as one permission, so they are requested together. */
const BLOOD_PRESSURE_TYPE_IDS: readonly TypeId[] = [
  'bloodPressureSystolic',
  'bloodPressureDiastolic',
];

/** Returns the HealthKit identifiers to request read access to in order to read `typeIds`. */
export function getAuthorizationIdentifiers(
  typeIds: readonly TypeId[],
): string[] {
  const requestedTypeIds = typeIds.flatMap(typeId =>
    BLOOD_PRESSURE_TYPE_IDS.includes(typeId)
      ? BLOOD_PRESSURE_TYPE_IDS
      : [typeId],
  );

  return [...new Set(requestedTypeIds)].map(
    typeId => getDataType(typeId).healthKitIdentifier,
  );
}
