import dayjs from 'dayjs';

import type {
  ActivitySummary,
  GoalProgress,
} from '../../../src/lib/health/HealthSource';
import {getLocalDay} from '../../../src/lib/time/localTime';
import type {SummaryEntry} from '../../health/HealthEntry';
import type {ExportElement} from './ExportElement';

const FINAL_SUMMARY_HOUR = 23;

function readSummary(
  element: ExportElement,
  date: string,
  isFinal: boolean,
): ActivitySummary {
  function readProgress(name: string, unit: string): GoalProgress {
    const sourceUnit = element.readText(`${name}Unit`, unit);
    const readAmount = (attributeName: string) =>
      element.hasAttribute(attributeName)
        ? element.readQuantity(attributeName, sourceUnit, unit)
        : 0;

    return {
      value: isFinal ? readAmount(name) : 0,
      goal: readAmount(`${name}Goal`),
    };
  }

  const moveMinutes = readProgress('appleMoveTime', 'min');
  return {
    date,
    moveMode: moveMinutes.goal > 0 ? 'moveTime' : 'activeEnergy',
    activeEnergyKcal: readProgress('activeEnergyBurned', 'kcal'),
    moveMinutes,
    exerciseMinutes: readProgress('appleExerciseTime', 'min'),
    standHours: readProgress('appleStandHours', 'count'),
    isPaused: false,
  };
}

/** An export has only a day's final summary, so the day starts with its goals and no progress. */
export function convertActivitySummary(element: ExportElement): SummaryEntry[] {
  const {date, startMs} = getLocalDay(element.readTimeMs('dateComponents'));

  return [
    {summary: readSummary(element, date, false), savedAtMs: startMs},
    {
      summary: readSummary(element, date, true),
      savedAtMs: dayjs(startMs).hour(FINAL_SUMMARY_HOUR).valueOf(),
    },
  ];
}
