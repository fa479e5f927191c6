import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {themeChanged} from '../../../store/slices/configSlice';

const THEME_OPTIONS = [
  {theme: 'system', icon: SunMoon},
  {theme: 'light', icon: Sun},
  {theme: 'dark', icon: Moon},
] as const;

export function ThemeSettings() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.config.theme);

  return (
    <Card className="gap-3">
      <AppText role="heading" weight="medium">
        {t('settings:theme.title')}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {THEME_OPTIONS.map(({theme, icon}) => (
          <Chip
            key={theme}
            className="min-w-[28%]"
            icon={icon}
            label={t(`settings:theme.options.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => dispatch(themeChanged(theme))}
          />
        ))}
      </View>
    </Card>
  );
}
