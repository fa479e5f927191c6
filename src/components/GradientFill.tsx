import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

interface GradientFillProps {
  stops: readonly GradientStop[];
  /** The end point as fractions of the parent's size. The start is its top left corner. */
  end: {x: number; y: number};
}

/** Covers its parent with a linear gradient that lets touches through. */
export function GradientFill({stops, end}: GradientFillProps) {
  const gradientId = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={end.x} y2={end.y}>
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
