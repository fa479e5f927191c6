import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Note} from '../../../components/Note';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectEnabledTypeCount} from '../../../store/selectors';

export function SyncSettingsSummary() {
  const {t} = useTranslation();
  const minutes = useAppSelector(state => state.config.intervalMinutes);
  const count = useAppSelector(selectEnabledTypeCount);

  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      <Note
        isInCard
        icon={Timer}
        text={t('common:approximateInterval', {minutes})}
      />
      <Note
        isInCard
        icon={ListChecks}
        text={t('common:typesShared', {count})}
      />
    </View>
  );
}
