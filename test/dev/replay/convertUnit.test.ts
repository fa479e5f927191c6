import {convertUnit} from '../../../dev/replay/export/convertUnit';

it.each([
  {value: 1, source: 'mi', target: 'm', expected: 1609.344},
  {value: 100, source: 'yd', target: 'm', expected: 91.44},
  {value: 6, source: 'ft', target: 'cm', expected: 182.88},
  {value: 30, source: 'in', target: 'cm', expected: 76.2},
  {value: 165, source: 'lb', target: 'kg', expected: 74.843},
  {value: 11, source: 'st', target: 'kg', expected: 69.853},
  {value: 0.5, source: 'g', target: 'mg', expected: 500},
  {value: 250, source: 'Cal', target: 'kcal', expected: 250},
  {value: 250, source: 'cal', target: 'kcal', expected: 0.25},
  {value: 418.4, source: 'kJ', target: 'kcal', expected: 100},
  {value: 8, source: 'fl_oz_us', target: 'mL', expected: 236.588},
  {value: 8, source: 'fl_oz_imp', target: 'mL', expected: 227.3045},
  {value: 98.6, source: 'degF', target: 'degC', expected: 37},
  {value: 3, source: 'mi/hr', target: 'm/s', expected: 1.341},
  {value: 5.4, source: 'km/hr', target: 'm/s', expected: 1.5},
  {value: 16, source: 'kPa', target: 'mmHg', expected: 120.01},
  {value: 1.2, source: 'count/s', target: 'count/min', expected: 72},
  {
    value: 5.5,
    source: 'mmol<180.1558800000541>/L',
    target: 'mg/dL',
    expected: 99.086,
  },
  {value: 42, source: 'mL/min·kg', target: 'ml/(kg*min)', expected: 42},
  {value: 3, source: 'kcal/hr·kg', target: 'kcal/(kg*hr)', expected: 3},
])('converts $source to $target', ({value, source, target, expected}) => {
  expect(convertUnit(value, source, target)).toBeCloseTo(expected, 3);
});

it.each([
  {source: 'kg', target: 'm'},
  {source: 'furlong', target: 'm'},
  {source: 'mmol/L', target: 'mg/dL'},
])('refuses to convert $source to $target', ({source, target}) => {
  expect(convertUnit(1, source, target)).toBeNull();
});
