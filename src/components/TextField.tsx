import type {LucideIcon} from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';

import {useTheme} from '../contexts/ThemeProvider';
import {TEXT_STYLES} from '../themes/textStyles';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  direction: 'ltr' | 'rtl';
  fillClassName: string;
  icon?: LucideIcon;
  hasError?: boolean;
}

/** A single-line input without autocorrection, with a button that clears it. */
export function TextField({
  label,
  direction,
  fillClassName,
  icon,
  hasError = false,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {value, readOnly, onChangeText} = inputProps;
  const validBorderClassName = isFocused
    ? 'border-accent'
    : 'border-transparent';

  return (
    <View
      className={`flex-row items-center rounded-button border ps-3.5 ${fillClassName} ${hasError ? 'border-danger' : validBorderClassName}`}
      style={{direction}}>
      {icon && (
        <View className="pe-2">
          <Icon icon={icon} size={18} />
        </View>
      )}
      <TextInput
        className="min-h-11 min-w-0 flex-1 py-2.5 font-rubik text-content"
        // `text-body` would add a line height, which shifts the text of an iOS input off center.
        style={{
          fontSize: TEXT_STYLES.body.sizePt,
          textAlign: direction === 'rtl' ? 'right' : 'left',
          writingDirection: direction,
        }}
        accessibilityLabel={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={TEXT_STYLES.body.maxScale}
        placeholderTextColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value === '' || readOnly ? (
        <View className="w-3.5" />
      ) : (
        <Touchable
          className="size-11 items-center justify-center"
          aria-label={t('common:actions.clear')}
          onPress={() => onChangeText('')}>
          <Icon icon={CircleX} />
        </Touchable>
      )}
    </View>
  );
}
