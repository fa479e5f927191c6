import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Speaker from 'lucide-react-native/icons/speaker';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {CATEGORY_COLORS} from '../../../../protocol/dataColors';
import {Logo} from '../../../components/Logo';
import {useLayout} from '../../../hooks/useLayout';
import {ILLUSTRATION_COLORS} from '../../../themes/illustrationColors';
import {FLOATING_SHADOW} from '../../../themes/floatingShadow';

const WIDTH_PT = 336;
const HEIGHT_PT = 180;
const LOGO_SIZE_PT = 104;
const NODE_SIZE_PT = 48;
const ICON_SIZE_PT = 22;
const COMPACT_SCALE = 0.72;

const CONNECTOR_PATH =
  'M50 24Q110 24 168 90T286 156M24 90H312M50 156Q110 156 168 90T286 24';

/** Each row pairs a kind of health data with a device that can respond to it. */
const ROWS = [
  {
    insetPt: 26,
    nodes: [
      {icon: Moon, color: CATEGORY_COLORS.sleep},
      {icon: Lightbulb, color: ILLUSTRATION_COLORS.amber},
    ],
  },
  {
    insetPt: 0,
    nodes: [
      {icon: Heart, color: CATEGORY_COLORS.heart},
      {icon: Coffee, color: ILLUSTRATION_COLORS.brown},
    ],
  },
  {
    insetPt: 26,
    nodes: [
      {icon: Footprints, color: CATEGORY_COLORS.activity},
      {icon: Speaker, color: ILLUSTRATION_COLORS.blue},
    ],
  },
];

export function WelcomeIllustration() {
  const {isNarrow, isShort} = useLayout();
  const scale = isNarrow || isShort ? COMPACT_SCALE : 1;
  const size = {width: WIDTH_PT * scale, height: HEIGHT_PT * scale};
  const nodeStyle = {
    width: NODE_SIZE_PT * scale,
    height: NODE_SIZE_PT * scale,
    ...FLOATING_SHADOW,
  };

  return (
    <View
      aria-hidden
      className="mb-2 mt-5 justify-between self-center"
      style={size}>
      <View className="absolute inset-0">
        <Svg {...size} viewBox={`0 0 ${WIDTH_PT} ${HEIGHT_PT}`}>
          <Path
            d={CONNECTOR_PATH}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.85}
            strokeWidth={2}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {ROWS.map(({insetPt, nodes}, rowIndex) => (
        <View
          key={rowIndex}
          className="flex-row justify-between"
          style={{paddingHorizontal: insetPt * scale}}>
          {nodes.map(({icon: Glyph, color}) => (
            <View
              key={color}
              className="items-center justify-center rounded-full bg-surface"
              style={nodeStyle}>
              <Glyph color={color} size={ICON_SIZE_PT * scale} />
            </View>
          ))}
        </View>
      ))}
      <View className="absolute inset-0 items-center justify-center">
        <Logo size={LOGO_SIZE_PT * scale} />
      </View>
    </View>
  );
}
