import {Pressable, type PressableProps} from 'react-native';

/** A button that dims while pressed. It has no `style`, because NativeWind discards a style function on iOS. */
export function Touchable({
  className = '',
  ...pressableProps
}: Omit<PressableProps, 'style'>) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
