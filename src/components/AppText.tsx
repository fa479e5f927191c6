import {Text, type TextProps} from 'react-native';

import {useLocale} from '../contexts/LocaleProvider';
import {TEXT_STYLES, type TextVariant} from '../themes/textStyles';

const WEIGHT_CLASS_NAMES = {
  regular: 'font-rubik',
  medium: 'font-rubik-medium',
  semibold: 'font-rubik-semibold',
  bold: 'font-rubik-bold',
};

const COLOR_CLASS_NAMES = {
  content: 'text-content',
  muted: 'text-muted',
  link: 'text-link',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

// On iOS, NativeWind drops `text-start` and `text-end`, and a right-to-left layout swaps left and right.
const ALIGNMENT_CLASS_NAMES = {
  start: 'text-left text-start',
  center: 'text-center',
  end: 'text-right text-end',
};

export type TextColor = keyof typeof COLOR_CLASS_NAMES;

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
  color?: TextColor;
  align?: keyof typeof ALIGNMENT_CLASS_NAMES;
}

export function AppText({
  variant = 'body',
  weight = 'regular',
  color = 'content',
  align = 'start',
  className = '',
  ...textProps
}: AppTextProps) {
  const {direction} = useLocale();
  const textStyle = TEXT_STYLES[variant];
  const classNames = [
    textStyle.className,
    WEIGHT_CLASS_NAMES[weight],
    COLOR_CLASS_NAMES[color],
    ALIGNMENT_CLASS_NAMES[align],
    'max-w-full',
    className,
  ];

  return (
    <Text
      className={classNames.join(' ')}
      // Without it, iOS orders mixed text by the device's language instead of the app's.
      style={{writingDirection: direction}}
      maxFontSizeMultiplier={textStyle.maxScale}
      // Keeps Korean words whole, as system labels do.
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    />
  );
}
