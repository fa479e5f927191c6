import {CATEGORIES, DATA_TYPES, isTypeId} from '../../protocol/catalog';
import {ENGLISH_NAMES} from '../../protocol/catalog/names/en';
import releasedUnits from '../fixtures/released-units.json';

describe('the catalog', () => {
  it('has at least 190 types', () => {
    expect(DATA_TYPES.length).toBeGreaterThanOrEqual(190);
  });

  it('has more than 180 types on iOS 18', () => {
    const dataTypes = DATA_TYPES.filter(
      ({minimumIosVersion = '16'}) => Number(minimumIosVersion) <= 18,
    );

    expect(dataTypes.length).toBeGreaterThan(180);
  });

  it('has the 11 categories', () => {
    expect(CATEGORIES).toEqual([
      'activity',
      'heart',
      'sleep',
      'vitals',
      'body',
      'nutrition',
      'mindfulness',
      'cycle',
      'hearing',
      'mobility',
      'workouts',
    ]);
  });

  it('keeps every released type id and its unit', () => {
    const unitsByTypeId = Object.fromEntries(
      DATA_TYPES.map(({typeId, unit}) => [typeId, unit]),
    );

    expect(unitsByTypeId).toMatchObject(releasedUnits);
  });

  it('has exactly one entry for each named type', () => {
    expect(DATA_TYPES.map(({typeId}) => typeId).sort()).toEqual(
      Object.keys(ENGLISH_NAMES.types).sort(),
    );
  });

  it('uses each HealthKit identifier once', () => {
    const identifiers = DATA_TYPES.map(
      dataType => dataType.healthKitIdentifier,
    );

    expect([...new Set(identifiers)]).toEqual(identifiers);
  });

  it('marks heart rate, sleep and workouts as live', () => {
    expect(
      DATA_TYPES.filter(({live}) => live).map(({typeId}) => typeId),
    ).toEqual(['heartRate', 'sleep', 'workout']);
  });

  it('scales every percentage from a fraction', () => {
    expect(
      DATA_TYPES.filter(({unit, scale}) => unit === '%' && scale !== 100),
    ).toEqual([]);
  });

  it('scales every quantity that is sent in another unit than it is read in', () => {
    const convertedTypes = DATA_TYPES.filter(
      ({healthKitUnit, unit}) => healthKitUnit && healthKitUnit !== unit,
    );

    expect(convertedTypes.filter(({scale}) => !scale)).toEqual([]);
  });

  it('does not take an Object property for a type id', () => {
    expect(isTypeId('constructor')).toBe(false);
  });
});
