import type {ColorScheme} from '../lib/services/AppServices';

const LIGHT_PALETTE = {
  background: '#ECF1F3',
  surface: '#FFFFFF',
  tint: '#DFF2FF',
  separator: '#E3EAEF',
  inactive: '#B9C2C9',
  content: '#111418',
  muted: '#5D5D5D',
  accent: '#0091FF',
  link: '#006BC9',
  primary: '#0074DB',
  onPrimary: '#FFFFFF',
  success: '#0A7A3B',
  successFill: '#D9F8E6',
  warning: '#8F5400',
  warningFill: '#FFECD1',
  danger: '#C62828',
  dangerFill: '#F9E4E4',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#171717',
  surface: '#252525',
  tint: '#24384A',
  separator: '#33383C',
  inactive: '#5A6167',
  content: '#FFFFFF',
  muted: '#A9B0BA',
  accent: '#0091FF',
  link: '#5DBFFF',
  primary: '#0074DB',
  onPrimary: '#FFFFFF',
  success: '#5BE49B',
  successFill: '#23402F',
  warning: '#FFC266',
  warningFill: '#473E31',
  danger: '#FF8A8A',
  dangerFill: '#3A2020',
};

/** Each name is also a Tailwind color, as in `bg-surface`. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

export const BACKGROUND_GRADIENTS = {
  light: [
    {offset: 0.08, color: '#ABEBEB'},
    {offset: 0.25, color: '#78D0FF'},
    {offset: 0.6, color: '#C8FAF2'},
    {offset: 1, color: '#C2EBF2'},
  ],
  dark: [
    {offset: 0.08, color: '#177F86'},
    {offset: 0.25, color: '#12679A'},
    {offset: 0.6, color: '#1B1E24'},
    {offset: 1, color: '#1F2929'},
  ],
};
