/** The size of each `HKUnit` relative to the others of its dimension. */
const FACTORS_BY_DIMENSION: Record<string, Record<string, number>> = {
  length: {
    mm: 0.001,
    cm: 0.01,
    m: 1,
    km: 1000,
    in: 0.0254,
    ft: 0.3048,
    yd: 0.9144,
    mi: 1609.344,
  },
  mass: {
    mcg: 1e-6,
    mg: 0.001,
    g: 1,
    kg: 1000,
    oz: 28.349523125,
    lb: 453.59237,
    st: 6350.29318,
  },
  volume: {
    ml: 1,
    mL: 1,
    cL: 10,
    dL: 100,
    L: 1000,
    fl_oz_us: 29.5735295625,
    cup_us: 236.5882365,
    pt_us: 473.176473,
    fl_oz_imp: 28.4130625,
    cup_imp: 284.130625,
    pt_imp: 568.26125,
  },
  time: {ms: 0.001, s: 1, sec: 1, min: 60, hr: 3600, d: 86_400},
  energy: {J: 1, kJ: 1000, cal: 4.184, kcal: 4184, Cal: 4184},
  pressure: {Pa: 1, hPa: 100, kPa: 1000, mmHg: 133.322387415},
  power: {W: 1, kW: 1000},
  conductance: {mcS: 1e-6, mS: 0.001, S: 1},
  count: {count: 1},
};

/** Blood glucose is in `mmol<180.15588>/L`, where the number is the molar mass in g/mol. */
const MILLIMOLE_PATTERN = /^mmol<(\d+(?:\.\d+)?)>$/;

interface Unit {
  dimension: string;
  factor: number;
}

const SIMPLE_UNITS = new Map<string, Unit>(
  Object.entries(FACTORS_BY_DIMENSION).flatMap(([dimension, factors]) =>
    Object.entries(factors).map(([name, factor]) => [
      name,
      {dimension, factor},
    ]),
  ),
);

/** An unknown name is a dimension of its own, so that it converts to nothing else. */
function parseSimpleUnit(name: string): Unit {
  const molarMass = MILLIMOLE_PATTERN.exec(name)?.[1];
  if (molarMass) {
    return {dimension: 'mass', factor: Number(molarMass) / 1000};
  }
  return SIMPLE_UNITS.get(name) ?? {dimension: `unknown ${name}`, factor: 1};
}

/** Everything after the slash divides: an export's `mL/min·kg` is a query's `ml/(kg*min)`. */
function parseUnit(text: string): Unit {
  const [numerator = '', ...denominators] = text
    .replace(/[()]/g, '')
    .split('/');
  const dividend = parseSimpleUnit(numerator);
  const divisors = denominators
    .flatMap(product => product.split(/[·*]/))
    .map(parseSimpleUnit);

  return {
    dimension: [
      dividend.dimension,
      ...divisors.map(unit => unit.dimension).sort(),
    ].join('/'),
    factor: divisors.reduce(
      (factor, unit) => factor / unit.factor,
      dividend.factor,
    ),
  };
}

/** Converts between `HKUnit` strings. Returns null if a unit is unknown or the dimensions differ. */
export function convertUnit(
  value: number,
  sourceUnit: string,
  targetUnit: string,
): number | null {
  if (sourceUnit === targetUnit) {
    return value;
  }
  if (sourceUnit === 'degF' && targetUnit === 'degC') {
    return (value - 32) / 1.8;
  }
  if (sourceUnit === 'K' && targetUnit === 'degC') {
    return value - 273.15;
  }

  const source = parseUnit(sourceUnit);
  const target = parseUnit(targetUnit);
  return source.dimension === target.dimension
    ? value * (source.factor / target.factor)
    : null;
}
