/**
 * `maxScale` limits Dynamic Type. As in iOS's own styles, large text grows less than body text.
 * Tailwind generates only the classes that it finds spelled out.
 */
export const TEXT_STYLES = {
  display: {
    className: 'text-display',
    sizePt: 38,
    lineHeightPt: 46,
    maxScale: 1.25,
  },
  title: {className: 'text-title', sizePt: 28, lineHeightPt: 36, maxScale: 1.4},
  metric: {
    className: 'text-metric',
    sizePt: 26,
    lineHeightPt: 32,
    maxScale: 1.6,
  },
  value: {className: 'text-value', sizePt: 20, lineHeightPt: 26, maxScale: 1.8},
  navigation: {
    className: 'text-navigation',
    sizePt: 20,
    lineHeightPt: 25,
    maxScale: 1.2,
  },
  heading: {
    className: 'text-heading',
    sizePt: 18,
    lineHeightPt: 23,
    maxScale: 1.9,
  },
  body: {className: 'text-body', sizePt: 16, lineHeightPt: 21, maxScale: 2},
  label: {className: 'text-label', sizePt: 14, lineHeightPt: 19, maxScale: 2},
  caption: {
    className: 'text-caption',
    sizePt: 13,
    lineHeightPt: 18,
    maxScale: 2,
  },
  micro: {
    className: 'text-micro',
    sizePt: 11,
    lineHeightPt: 15,
    maxScale: 1.15,
  },
};

export type TextVariant = keyof typeof TEXT_STYLES;
