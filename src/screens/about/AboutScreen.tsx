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
          <InfoRow
            icon={Eye}
            color={ILLUSTRATION_COLORS.blue}
            title={t('settings:about.readOnly.title')}
            text={t('settings:about.readOnly.text')}
          />
          <InfoRow
            icon={ShieldCheck}
            color={ILLUSTRATION_COLORS.green}
            title={t('settings:about.privacy.title')}
            text={t('settings:about.privacy.text')}
          />
          <InfoRow
            icon={Clock}
            color={ILLUSTRATION_COLORS.indigo}
            title={t('settings:about.timing.title')}
            text={t('settings:about.timing.text')}
          />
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
