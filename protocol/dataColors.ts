import type {Category} from './catalog';
import type {RingId, SleepStage} from './payload';

// Both apps draw health data in these colors, in light and dark mode.

export const CATEGORY_COLORS: Readonly<Record<Category, string>> = {
  activity: '#FF7A1A',
  heart: '#F73B5C',
  sleep: '#6C63FF',
  vitals: '#0AA5C9',
  body: '#A95DFF',
  nutrition: '#1FB855',
  mindfulness: '#14B8A6',
  cycle: '#E040AB',
  hearing: '#2D99FF',
  mobility: '#E09A00',
  workouts: '#6DB400',
};

export const SLEEP_STAGE_COLORS: Readonly<Record<SleepStage, string>> = {
  deep: '#4B3FD6',
  core: '#2D99FF',
  rem: '#40D6E0',
  unspecified: '#9C96FF',
};

export const RING_COLORS: Readonly<Record<RingId, string>> = {
  move: '#FF7A1A',
  exercise: '#1FB855',
  stand: '#2D99FF',
};
