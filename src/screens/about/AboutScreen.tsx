import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {InfoRow} from '../../components/InfoRow';
import {Logo} from '../../components/Logo';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {ILLUSTRATION_COLORS} from '../../themes/illustrationColors';

const TOPICS = [
  {id: 'readOnly', icon: Eye, color: ILLUSTRATION_COLORS.blue},
  {id: 'privacy', icon: ShieldCheck, color: ILLUSTRATION_COLORS.green},
  {id: 'timing', icon: Clock, color: ILLUSTRATION_COLORS.indigo},
] as const;

export function AboutScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('settings:about.title')} />
      <ScrollContent>
        <View accessible className="items-center py-4">
          <Logo size={80} />
          <AppText variant="title" weight="semibold" className="pt-2.5">
            {t('common:appName')}
          </AppText>
          <Caption>{t('settings:about.version', {version})}</Caption>
        </View>
        <RowGroup>
          {TOPICS.map(({id, icon, color}) => (
            <InfoRow
              key={id}
              icon={icon}
              color={color}
              title={t(`settings:about.${id}.title`)}
              text={t(`settings:about.${id}.text`)}
            />
          ))}
          <InfoRow
            icon={BriefcaseMedical}
            color={ILLUSTRATION_COLORS.red}
            title={t('settings:about.medicalTitle')}
            text={t('common:medicalNotice')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
