import type {ScenarioPhone} from '../ScenarioPhone';
import type {ScenarioUser} from '../ScenarioUser';

export interface Scenario {
  /** Runs in the page, before the app is mounted. */
  arrange?(phone: ScenarioPhone): unknown;
  /** Runs in Playwright, once the app is shown. */
  act?(user: ScenarioUser): Promise<void>;
  /** The maximum number of screen heights to capture, scrolling down; 1 if absent. */
  pageCount?: number;
  /** Part of a console error that the scenario provokes. */
  expectedError?: string;
}

/** Stands in for a service call that has not finished yet. */
export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
