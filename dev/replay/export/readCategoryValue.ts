import type {DataType} from '../../../protocol/catalog';
import type {ExportElement} from './ExportElement';

/** The part of a name such as `HKCategoryValueSeverityMild` that precedes the enum's case. */
const ENUM_PREFIX = new RegExp(
  `^HKCategoryValue(${[
    'AppetiteChanges',
    'AppleStandHour',
    'CervicalMucusQuality',
    'Contraceptive',
    'MenopausalState',
    'MenstrualFlow',
    'OvulationTestResult',
    'PregnancyTestResult',
    'Presence',
    'ProgesteroneTestResult',
    'Severity',
    'SleepAnalysis',
    'VaginalBleeding',
  ].join('|')})`,
);

/** Names from earlier iOS versions, and the generic name of raw value 0. */
const RAW_VALUES_BY_ALIAS = new Map([
  ['HKCategoryValueNotApplicable', '0'],
  ['HKCategoryValueSleepAnalysisAsleep', '1'],
  ['HKCategoryValueOvulationTestResultPositive', '2'],
]);

const SLEEP_CASES = {
  0: 'inBed',
  1: 'asleepUnspecified',
  2: 'awake',
  3: 'asleepCore',
  4: 'asleepDeep',
  5: 'asleepREM',
};
const STAND_HOUR_CASES = {0: 'stood', 1: 'idle'};

function readEnumValue(
  record: ExportElement,
  casesByRawValue: Readonly<Record<number, string>>,
): number {
  const name = record.readText('value');
  const text =
    RAW_VALUES_BY_ALIAS.get(name) ??
    name.replace(ENUM_PREFIX, '').toLowerCase();

  for (const [rawValue, caseName] of Object.entries(casesByRawValue)) {
    if (text === rawValue || text === caseName.toLowerCase()) {
      return Number(rawValue);
    }
  }
  throw record.createError('value', 'is not a known value of this type');
}

/** Returns the raw value that HealthKit stores for the record's value name. */
export function readCategoryValue(
  record: ExportElement,
  dataType: DataType,
): number {
  switch (dataType.reader) {
    case 'sleep':
      return readEnumValue(record, SLEEP_CASES);
    case 'dailyStandHours':
      return readEnumValue(record, STAND_HOUR_CASES);
    case 'latestCategory':
      return readEnumValue(record, dataType.categoryValues);
    default:
      // The app reads only the dates of an event, a session or a state.
      return 0;
  }
}
