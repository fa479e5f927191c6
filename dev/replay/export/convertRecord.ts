import {DATA_TYPES, type QuantityType} from '../../../protocol/catalog';
import type {SampleEntry} from '../../health/HealthEntry';
import type {ExportElement} from './ExportElement';
import {readCategoryValue} from './readCategoryValue';
import {readSampleFields} from './readSampleFields';
import type {WarningLog} from './WarningLog';

const RECORD_TYPES = new Map(
  DATA_TYPES.filter(
    ({reader}) => reader !== 'workout' && reader !== 'activityRings',
  ).map(dataType => [dataType.healthKitIdentifier, dataType]),
);

function readQuantityValue(
  record: ExportElement,
  {healthKitUnit}: QuantityType,
  warningLog: WarningLog,
): number {
  const sourceUnit = record.readText(
    'unit',
    healthKitUnit === 'count' ? 'count' : undefined,
  );
  const quantity = record.readQuantity('value', sourceUnit, healthKitUnit);
  if (healthKitUnit !== '%' || (quantity >= 0 && quantity <= 1)) {
    return quantity;
  }

  // Apple writes 97% as 0.97, and no percentage type can exceed 100%.
  if (quantity < 0 || quantity > 100) {
    throw record.createError('value', 'is not a percentage');
  }
  warningLog.addWarning(
    record,
    `${record.formatAttribute('value')} is read as ${quantity}%; values up to 1 are read as fractions, as Apple writes them`,
  );
  return quantity / 100;
}

export function convertRecord(
  record: ExportElement,
  warningLog: WarningLog,
): SampleEntry {
  const dataType = RECORD_TYPES.get(record.readText('type'));
  if (!dataType) {
    throw record.createError('type', 'is not a type that the app reads');
  }

  const value =
    'healthKitUnit' in dataType
      ? readQuantityValue(record, dataType, warningLog)
      : readCategoryValue(record, dataType);

  return {typeId: dataType.typeId, value, ...readSampleFields(record)};
}
