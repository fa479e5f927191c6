import {Dimensions} from 'react-native';

import {TEXT_STYLES} from '../../src/themes/textStyles';

/** Imitates Dynamic Type, which scales a text's size and line height up to its `maxFontSizeMultiplier`. */
export function applyTextScale(textScale: number): void {
  const rules = Object.values(TEXT_STYLES).map(
    ({className, sizePt, lineHeightPt, maxScale}) => {
      const scale = Math.min(textScale, maxScale);
      const selector =
        className === 'text-body' ? `input, .${className}` : `.${className}`;

      return `${selector} {
      font-size: ${sizePt * scale}px !important;
      line-height: ${lineHeightPt * scale}px !important;
    }`;
    },
  );

  const styleElement = document.createElement('style');
  styleElement.textContent = rules.join('\n');
  document.head.append(styleElement);

  // react-native-web always reports 1, and refuses `Dimensions.set` in a browser.
  Dimensions.get('window').fontScale = textScale;
}
