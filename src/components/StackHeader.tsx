import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLocale} from '../contexts/LocaleProvider';
import {AppText} from './AppText';
import {Caption} from './Caption';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const SETUP_STEP_COUNT = 2;

interface StackHeaderProps {
  title: string;
  setupStep?: number;
}

/** The header card of a pushed screen. */
export function StackHeader({title, setupStep}: StackHeaderProps) {
  const {t} = useTranslation();
  const {direction} = useLocale();
  const navigation = useNavigation();

  return (
    <View className="mx-3 mb-2.5 mt-1 flex-row items-center gap-3 rounded-card bg-surface py-2.5 pe-4 ps-2.5">
      <Touchable
        className="size-11 items-center justify-center rounded-full bg-background"
        aria-label={t('common:actions.back')}
        onPress={() => navigation.goBack()}>
        <Icon
          icon={direction === 'rtl' ? ArrowRight : ArrowLeft}
          color="content"
        />
      </Touchable>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="navigation" weight="medium">
          {title}
        </AppText>
        {setupStep !== undefined && (
          <Caption>
            {t('setup:step', {step: setupStep, total: SETUP_STEP_COUNT})}
          </Caption>
        )}
      </View>
    </View>
  );
}
