import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import type {StatusAppearance} from '../../../components/StatusIcon';
import {useAppSelector} from '../../../hooks/storeHooks';
import type {ConnectionState} from '../../../store/slices/configSlice';

const BADGE_APPEARANCES: Record<ConnectionState, StatusAppearance> = {
  connected: {tone: 'success', icon: Check},
  error: {tone: 'danger', icon: X},
  notSet: {tone: 'neutral', icon: Minus},
};

export function ConnectionHeading() {
  const {t} = useTranslation();
  const connectionState = useAppSelector(state => state.config.connectionState);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="heading" weight="medium">
        {t('home:hubName')}
      </AppText>
      <Badge
        label={t(`home:connectionState.${connectionState}`)}
        {...BADGE_APPEARANCES[connectionState]}
      />
    </View>
  );
}
