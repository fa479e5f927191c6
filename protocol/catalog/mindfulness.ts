import {PRESENCE_VALUES} from './categoryValues';
import type {DataType} from './DataType';

export const MINDFULNESS_TYPES: readonly DataType[] = [
  {
    typeId: 'mindfulSession',
    healthKitIdentifier: 'HKCategoryTypeIdentifierMindfulSession',
    category: 'mindfulness',
    kind: 'category',
    reader: 'dailyDuration',
    aggregation: 'sum',
    unit: 'min',
    unitLabelId: 'minutes',
    decimals: 1,
    live: false,
    icon: 'flower-2',
  },
  {
    typeId: 'moodChanges',
    healthKitIdentifier: 'HKCategoryTypeIdentifierMoodChanges',
    category: 'mindfulness',
    kind: 'category',
    reader: 'latestCategory',
    aggregation: 'latest',
    categoryValues: PRESENCE_VALUES,
    unit: '',
    unitLabelId: null,
    decimals: 0,
    live: false,
    icon: 'brain',
  },
];
