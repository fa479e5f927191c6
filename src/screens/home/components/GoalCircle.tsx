import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';

import {RING_COLORS} from '../../../../protocol/dataColors';
import type {Ring, RingId} from '../../../../protocol/payload';
import {getRingPercent, isRingClosed} from '../../../../protocol/rings';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useTheme} from '../../../contexts/ThemeProvider';

const FILL_DURATION_MS = 700;
const STROKE_RATIO = 0.14;
const ICON_RATIO = 0.37;
/** 18% opacity. */
const TRACK_ALPHA_HEX = '2E';

const RING_ICONS = {move: Flame, exercise: Timer, stand: PersonStanding};

interface GoalCircleProps {
  ringId: RingId;
  ring: Ring;
  size: number;
}

export function GoalCircle({ringId, ring, size}: GoalCircleProps) {
  const {isMotionReduced} = useTheme();
  const {direction} = useLocale();
  const color = RING_COLORS[ringId];
  const Glyph = isRingClosed(ring) ? Check : RING_ICONS[ringId];

  return (
    <View aria-hidden>
      <View style={{transform: [{scaleX: direction === 'rtl' ? -1 : 1}]}}>
        <AnimatedCircularProgress
          size={size}
          width={size * STROKE_RATIO}
          rotation={0}
          lineCap="round"
          fill={Math.min(getRingPercent(ring), 100)}
          duration={isMotionReduced ? 0 : FILL_DURATION_MS}
          tintColor={color}
          backgroundColor={color + TRACK_ALPHA_HEX}
        />
      </View>
      <View className="absolute inset-0 items-center justify-center">
        <Glyph color={color} size={size * ICON_RATIO} strokeWidth={2.5} />
      </View>
    </View>
  );
}
