import {loadExport} from '../../../dev/replay/loadExport';

const DEFAULT_DATE = '2027-01-09 08:00:00 +0100';

/** An attribute that is undefined is left out. */
export function createElementXml(name, attributes, childrenXml = '') {
  const attributesXml = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([attributeName, value]) => `${attributeName}="${value}"`);

  return `<${name} ${attributesXml.join(' ')}>${childrenXml}</${name}>`;
}

/** Creates a weight, unless `attributes` name another type. `date` is both its start and its end. */
export function createRecordXml({date = DEFAULT_DATE, ...attributes} = {}) {
  return createElementXml('Record', {
    type: 'HKQuantityTypeIdentifierBodyMass',
    unit: 'kg',
    value: 70,
    startDate: date,
    endDate: date,
    ...attributes,
  });
}

/** Loads an export that has one element per line, from line 2 on. */
export function loadElements(elementsXml, bounds = {}) {
  return loadExport(
    [['<HealthData>', ...elementsXml, '</HealthData>'].join('\n')],
    bounds,
  );
}
