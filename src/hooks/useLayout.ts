import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH_PT = 360;
const STACKED_WIDTH_PT = 280;
const SHORT_HEIGHT_PT = 640;

interface Layout {
  /** Two cards, or a title and two buttons, do not fit side by side. */
  isNarrow: boolean;
  /** Text is so large that the parts of a row go below each other. */
  isStacked: boolean;
  /** A full-size illustration would push the content off the screen. */
  isShort: boolean;
}

/** Classifies the window relative to the text size: a `fontScale` of 2 halves its width and height. */
export function useLayout(): Layout {
  const {width, height, fontScale} = useWindowDimensions();

  return {
    isNarrow: width / fontScale < NARROW_WIDTH_PT,
    isStacked: width / fontScale < STACKED_WIDTH_PT,
    isShort: height / fontScale < SHORT_HEIGHT_PT,
  };
}
