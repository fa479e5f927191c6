import type {ColorScheme} from '../../src/lib/services/AppServices';
import type {Unsubscribe} from '../../src/lib/services/Unsubscribe';

const darkModeQuery = matchMedia('(prefers-color-scheme: dark)');

export function getBrowserColorScheme(): ColorScheme {
  return darkModeQuery.matches ? 'dark' : 'light';
}

export function subscribeToBrowserColorScheme(
  listener: () => void,
): Unsubscribe {
  darkModeQuery.addEventListener('change', listener);
  return () => darkModeQuery.removeEventListener('change', listener);
}
