const {PALETTES} = require('./src/themes/palettes');
const {TEXT_STYLES} = require('./src/themes/textStyles');

// ThemeProvider sets these variables to the colors of the active palette.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]),
);

const fontSize = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, {sizePt, lineHeightPt}]) => [
    variant,
    [`${sizePt}px`, `${lineHeightPt}px`],
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontSize,
    // iOS takes only the first name, and falls back to the system font for missing glyphs.
    fontFamily: {
      rubik: ['Rubik-Regular', 'sans-serif'],
      'rubik-medium': ['Rubik-Medium', 'sans-serif'],
      'rubik-semibold': ['Rubik-SemiBold', 'sans-serif'],
      'rubik-bold': ['Rubik-Bold', 'sans-serif'],
    },
    extend: {
      borderRadius: {card: '20px', button: '16px', chip: '12px'},
    },
  },
};
