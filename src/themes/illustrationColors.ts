/** For icons that stand for no health category. They suit both color schemes. */
export const ILLUSTRATION_COLORS = {
  blue: '#0091FF',
  green: '#1FB855',
  indigo: '#6C63FF',
  amber: '#E09A00',
  red: '#F73B5C',
  brown: '#B9763A',
};
