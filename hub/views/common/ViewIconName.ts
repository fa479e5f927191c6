import type {IconName} from '../../protocol/catalog';

/** The Lucide icons that views use besides those of the data types. */
export const INTERFACE_ICON_NAMES = [
  'check',
  'clock',
  'copy',
  'globe',
  'info',
  'key-round',
  'loader-circle',
  'triangle-alert',
  'users',
  'wifi',
] as const;

export type ViewIconName =
  IconName | (typeof INTERFACE_ICON_NAMES)[number] | 'logo';
