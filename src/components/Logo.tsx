import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

/** Draws `assets/logo.svg` with the corners of the launch screen's image. */
export function Logo({size}: {size: number}) {
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="#0080FF" />
            <Stop offset="1" stopColor="#40E0D0" />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" rx="25" fill={`url(#${gradientId})`} />
        <G
          fill="none"
          stroke="#FFFFFF"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d="M22 46 50 21l28 25v28a5 5 0 0 1-5 5H27a5 5 0 0 1-5-5z"
            strokeWidth="6"
          />
          <Path d="M22 58h16l6-13 10 23 6-10h18" strokeWidth="5" />
        </G>
      </Svg>
    </View>
  );
}
