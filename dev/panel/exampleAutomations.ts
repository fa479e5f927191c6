import runIcon from 'lucide-static/icons/dumbbell.svg';
import ringsIcon from 'lucide-static/icons/flame.svg';
import heartIcon from 'lucide-static/icons/heart-pulse.svg';
import sunriseIcon from 'lucide-static/icons/sunrise.svg';

import type {FlowTokens} from '../../hub/lib/HubServices';
import {CATEGORY_COLORS} from '../../protocol/dataColors';
import {
  CLOSE_RINGS_SCENARIO,
  FINISH_RUN_SCENARIO,
  HIGH_HEART_RATE_SCENARIO,
  WAKE_UP_SCENARIO,
  type Scenario,
} from '../simulation/scenarios';

interface ExampleAutomation {
  scenario: Scenario;
  buttonLabel: string;
  flowTitle: string;
  iconUrl: string;
  color: string;
  formatTokens: (tokens: FlowTokens) => string;
}

export const EXAMPLE_AUTOMATIONS: ExampleAutomation[] = [
  {
    scenario: WAKE_UP_SCENARIO,
    buttonLabel: 'Wake up',
    flowTitle: 'Woke up: lights and coffee',
    iconUrl: sunriseIcon,
    color: CATEGORY_COLORS.sleep,
    formatTokens: ({asleepText}) => `${asleepText} asleep`,
  },
  {
    scenario: CLOSE_RINGS_SCENARIO,
    buttonLabel: 'Close all rings',
    flowTitle: 'All rings closed: play a sound',
    iconUrl: ringsIcon,
    color: CATEGORY_COLORS.activity,
    formatTokens: ({move, exerciseMinutes, standHours}) =>
      `${move} kcal, ${exerciseMinutes} min, ${standHours} h`,
  },
  {
    scenario: HIGH_HEART_RATE_SCENARIO,
    buttonLabel: 'Raise heart rate',
    flowTitle: 'Heart rate above 120: alert',
    iconUrl: heartIcon,
    color: CATEGORY_COLORS.heart,
    formatTokens: ({heartRate}) => `${heartRate} bpm`,
  },
  {
    scenario: FINISH_RUN_SCENARIO,
    buttonLabel: 'Finish a run',
    flowTitle: 'Workout ended',
    iconUrl: runIcon,
    color: CATEGORY_COLORS.workouts,
    formatTokens: ({activity, durationMinutes, distanceKm}) =>
      `${activity}, ${durationMinutes} min, ${distanceKm} km`,
  },
];
