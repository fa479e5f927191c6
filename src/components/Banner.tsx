import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayout} from '../hooks/useLayout';
import {TONES} from '../themes/tones';
import type {Action} from './Action';
import {AppText} from './AppText';
import {Caption} from './Caption';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface BannerProps {
  tone: 'warning' | 'danger';
  title: string;
  remedy: string;
  /** Makes the whole banner a button. */
  action?: Action;
}

export function Banner({tone, title, remedy, action}: BannerProps) {
  const {isStacked} = useLayout();
  const {color, fillClassName} = TONES[tone];
  const className = `flex-row items-center gap-3 rounded-card px-4 py-3 ${fillClassName}`;
  useAnnouncement(title);

  const content = (
    <>
      {!isStacked && <Icon icon={TriangleAlert} color={color} size={22} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-56">
          <AppText weight="medium" color={color}>
            {title}
          </AppText>
          <Caption color={color}>{remedy}</Caption>
        </View>
        {action && (
          <AppText variant="label" weight="semibold" color={color}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return action ? (
    <Touchable className={className} onPress={action.onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" className={className}>
      {content}
    </View>
  );
}
