import {createElementXml, createRecordXml, loadElements} from './exportXml';

const OXYGEN = {type: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%'};

it.each([
  {type: 'SleepAnalysis', name: 'SleepAnalysisInBed', expected: 0},
  {type: 'SleepAnalysis', name: 'SleepAnalysisAsleep', expected: 1},
  {type: 'SleepAnalysis', name: 'SleepAnalysisAsleepREM', expected: 5},
  {type: 'AppleStandHour', name: 'AppleStandHourIdle', expected: 1},
  {type: 'Headache', name: 'SeverityModerate', expected: 3},
  {type: 'MoodChanges', name: 'PresenceNotPresent', expected: 1},
  {type: 'AppetiteChanges', name: 'AppetiteChangesNoChange', expected: 1},
  {type: 'MenstrualFlow', name: 'MenstrualFlowHeavy', expected: 4},
  {type: 'MenstrualFlow', name: 'VaginalBleedingLight', expected: 2},
  {
    type: 'CervicalMucusQuality',
    name: 'CervicalMucusQualityEggWhite',
    expected: 5,
  },
  {
    type: 'OvulationTestResult',
    name: 'OvulationTestResultPositive',
    expected: 2,
  },
  {
    type: 'PregnancyTestResult',
    name: 'PregnancyTestResultPositive',
    expected: 2,
  },
  {type: 'Contraceptive', name: 'ContraceptiveOral', expected: 6},
  {type: 'MindfulSession', name: 'NotApplicable', expected: 0},
])('reads $name as raw value $expected', async ({type, name, expected}) => {
  const {entries} = await loadElements([
    createRecordXml({
      type: `HKCategoryTypeIdentifier${type}`,
      unit: undefined,
      value: `HKCategoryValue${name}`,
    }),
  ]);

  expect(entries).toMatchObject([{value: expected}]);
});

it('reads a percentage up to 1 as a fraction', async () => {
  const loadedExport = await loadElements([
    createRecordXml({...OXYGEN, value: 1}),
  ]);

  expect(loadedExport).toMatchObject({entries: [{value: 1}], warnings: []});
});

it('reads a percentage above 1 as percent, with a warning', async () => {
  const loadedExport = await loadElements([
    createRecordXml({...OXYGEN, value: 97}),
  ]);

  expect(loadedExport).toMatchObject({
    entries: [{value: 0.97}],
    warnings: [expect.stringContaining('Line 2: value="97" is read as 97%')],
  });
});

it('saves a record without a creationDate as it ends', async () => {
  const {entries} = await loadElements([
    createRecordXml({endDate: '2027-01-09 09:00:00 -0500'}),
  ]);

  expect(entries[0].savedAtMs).toBe(Date.parse('2027-01-09T14:00Z'));
});

it.each([
  {attributes: {value: '70,5'}, expected: 'value="70,5" is not a number'},
  {attributes: {value: ''}, expected: 'value is missing'},
  {attributes: {unit: undefined}, expected: 'unit is missing'},
  {
    attributes: {unit: 'mi'},
    expected: 'value="70" cannot be converted from "mi" to "kg"',
  },
  {
    attributes: {...OXYGEN, value: 970},
    expected: 'value="970" is not a percentage',
  },
  {
    attributes: {date: '01/02/2027'},
    expected: 'startDate="01/02/2027" is not a date',
  },
  {
    attributes: {endDate: '2027-01-08'},
    expected: 'endDate="2027-01-08" is earlier than startDate',
  },
  {
    attributes: {type: 'NikeFuel'},
    expected: 'type="NikeFuel" is not a type that the app reads',
  },
  {
    attributes: {type: 'HKCategoryTypeIdentifierHeadache', value: 'Awful'},
    expected: 'value="Awful" is not a known value',
  },
])(
  'skips a record and warns that $expected',
  async ({attributes, expected}) => {
    const {entries, warnings} = await loadElements([
      createRecordXml(),
      createRecordXml(attributes),
    ]);

    expect(entries).toHaveLength(1);
    expect(warnings).toEqual([expect.stringContaining(`Line 3: ${expected}`)]);
  },
);

it('counts the warnings of a type beyond the first ten', async () => {
  const {warnings} = await loadElements([
    createRecordXml(),
    ...Array(500).fill(createRecordXml({value: 'heavy'})),
  ]);

  expect(warnings.slice(10)).toEqual([
    'HKQuantityTypeIdentifierBodyMass has 500 warnings; the first 10 are shown',
  ]);
});

describe('a Record inside a Correlation', () => {
  const recordXml = createRecordXml({
    type: 'HKQuantityTypeIdentifierDietaryProtein',
    unit: 'g',
  });
  const correlationXml = createElementXml('Correlation', {}, recordXml);

  it('counts once if it is also at the top level', async () => {
    const {entries} = await loadElements([correlationXml, recordXml]);

    expect(entries).toHaveLength(1);
  });

  it('counts if it is nowhere else', async () => {
    const {entries} = await loadElements([correlationXml]);

    expect(entries).toHaveLength(1);
  });
});
