import {BACKGROUND_GRADIENTS, PALETTES} from '../../src/themes/palettes';

const WCAG_AA_RATIO = 4.5;

const FILLS_BY_TEXT_COLOR = {
  content: ['background', 'surface'],
  muted: ['background', 'surface'],
  link: ['surface', 'tint'],
  onPrimary: ['primary'],
  success: ['successFill'],
  warning: ['surface', 'warningFill'],
  danger: ['background', 'surface', 'dangerFill'],
};

/** The relative luminance of an sRGB color, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('in %s mode', colorScheme => {
  const palette = PALETTES[colorScheme];

  it.each(Object.entries(FILLS_BY_TEXT_COLOR))(
    '%s text meets WCAG AA on %s',
    (textColor, fills) => {
      const ratios = fills.map(fill =>
        getContrastRatio(palette[textColor], palette[fill]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    },
  );

  it('content text meets WCAG AA on the gradient', () => {
    const ratios = BACKGROUND_GRADIENTS[colorScheme].map(({color}) =>
      getContrastRatio(palette.content, color),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
