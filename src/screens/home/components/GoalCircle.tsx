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
/** 18% opacity. */
const TRACK_ALPHA_HEX = '2E';

const RING_ICONS = {move: Flame, exercise: Timer, stand: PersonStanding};

interface GoalCircleProps {
  ringId: RingId;
  ring: Ring;
}

export function GoalCircle({ringId, ring}: GoalCircleProps) {
  const {isMotionReduced} = useTheme();
  const {direction} = useLocale();
  const color = RING_COLORS[ringId];
  const Glyph = isRingClosed(ring) ? Check : RING_ICONS[ringId];

  return (
    <View>
      <View style={{transform: [{scaleX: direction === 'rtl' ? -1 : 1}]}}>
        <AnimatedCircularProgress
          size={43}
          width={6}
          rotation={0}
          lineCap="round"
          fill={Math.min(getRingPercent(ring), 100)}
          duration={isMotionReduced ? 0 : FILL_DURATION_MS}
          tintColor={color}
          backgroundColor={color + TRACK_ALPHA_HEX}
        />
      </View>
      <View className="absolute inset-0 items-center justify-center">
        <Glyph color={color} size={16} strokeWidth={2.5} />
      </View>
    </View>
  );
}
