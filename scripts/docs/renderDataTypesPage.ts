import {
  CATEGORIES,
  DATA_TYPES,
  type Category,
  type DataType,
  type Statistic,
} from '../../protocol/catalog';
import {ENGLISH_NAMES} from '../../protocol/catalog/names/en';
import {WORKOUT_ACTIVITIES} from '../../protocol/catalog/workoutActivities';

const STATISTIC_DESCRIPTIONS: Record<Statistic, string> = {
  sum: 'Daily total',
  avg: 'Daily average',
  min: 'Daily minimum',
  max: 'Daily maximum',
};

function formatCodeList(names: string[]): string {
  return names.map(name => `\`${name}\``).join(', ');
}

function describeValue(dataType: DataType): string {
  switch (dataType.reader) {
    case 'dailyStatistic':
      return STATISTIC_DESCRIPTIONS[dataType.aggregation];
    case 'dailyDuration':
      return 'Daily minutes, with overlaps counted once';
    case 'dailyEventCount':
      return 'Daily count';
    case 'dailyStandHours':
      return 'Hours of the day with standing';
    case 'latestQuantity':
      return 'Latest sample';
    case 'heartRate':
      return 'Latest sample, with the recent minimum and maximum';
    case 'latestCategory':
      return `Latest of ${formatCodeList(Object.values(dataType.categoryValues))}`;
    case 'ongoingState':
      return '`ongoing` or `ended`';
    case 'workout':
      return 'Each new workout, by [activity](#workout-activities)';
    case 'activityRings':
      return "Count of today's closed rings, with the progress of each";
    case 'sleep':
      return 'Summary of the main night';
  }
}

function renderRow(dataType: DataType): string {
  const cells = [
    ENGLISH_NAMES.types[dataType.typeId] + (dataType.live ? ' (live)' : ''),
    `\`${dataType.typeId}\``,
    describeValue(dataType),
    dataType.unit && `\`${dataType.unit}\``,
    dataType.minimumIosVersion ?? '16',
  ];

  return `| ${cells.join(' | ')} |`;
}

function renderCategory(category: Category): string {
  return [
    `## ${ENGLISH_NAMES.categories[category]}`,
    '',
    '| Name | Type id | Value | Unit | From iOS |',
    '| --- | --- | --- | --- | --- |',
    ...DATA_TYPES.filter(dataType => dataType.category === category).map(
      renderRow,
    ),
  ].join('\n');
}

export function renderDataTypesPage(): string {
  const sections = [
    '<!-- Generated from protocol/catalog/ by `npm run generate:docs`. -->',
    '# Data types',
    `Pulsehaus knows ${DATA_TYPES.length} types. The app lists those that the phone's iOS version has. ` +
      'Type ids and units are those of the [payload](protocol.md). They never change and do not follow ' +
      "the phone's region, so a threshold in a Flow keeps its meaning.",
    ...CATEGORIES.map(renderCategory),
    '## Workout activities',
    formatCodeList(Object.values(WORKOUT_ACTIVITIES).sort()),
  ];

  return `${sections.join('\n\n')}\n`;
}
