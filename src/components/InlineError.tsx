import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Caption} from './Caption';
import {Icon} from './Icon';

interface InlineErrorProps {
  title: string;
  remedy?: string;
}

/** An error beside the control that it concerns. */
export function InlineError({title, remedy}: InlineErrorProps) {
  useAnnouncement(title);

  return (
    <View accessible role="alert" className="max-w-full flex-row gap-2">
      <Icon icon={CircleAlert} color="danger" size={16} textVariant="label" />
      <View className="shrink gap-0.5">
        <AppText variant="label" weight="medium" color="danger">
          {title}
        </AppText>
        {remedy ? <Caption>{remedy}</Caption> : null}
      </View>
    </View>
  );
}
