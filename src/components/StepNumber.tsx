import {View} from 'react-native';

import {formatNumber} from '../../protocol/quantities';
import {useLocale} from '../contexts/LocaleProvider';
import {AppText} from './AppText';

export function StepNumber({step}: {step: number}) {
  const locale = useLocale();

  return (
    <View className="min-h-[38px] min-w-[38px] items-center justify-center rounded-full bg-tint">
      <AppText variant="label" weight="semibold" color="link">
        {formatNumber(locale, step)}
      </AppText>
    </View>
  );
}
