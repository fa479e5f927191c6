import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Unplug from 'lucide-react-native/icons/unplug';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TabHeader} from '../../components/TabHeader';
import {useAppSelector} from '../../hooks/storeHooks';
import {NATIVE_LANGUAGE_NAMES} from '../../i18n/nativeLanguageNames';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SyncSettings} from './components/SyncSettings';
import {ThemeSettings} from './components/ThemeSettings';
import {useDisconnect} from './useDisconnect';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {disconnectStatus, requestDisconnect} = useDisconnect();
  const scrollViewRef = useRef<ScrollView>(null);
  const language = useAppSelector(state => state.config.locale);
  const languageName = language
    ? NATIVE_LANGUAGE_NAMES[language]
    : t('settings:language.system');

  /** The banner would otherwise grow behind the tab bar. */
  function scrollToDisconnectFailure(): void {
    if (disconnectStatus === 'failed') {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }

  return (
    <Screen>
      <ScrollContent
        ref={scrollViewRef}
        onContentSizeChange={scrollToDisconnectFailure}>
        <TabHeader title={t('settings:title')} />
        <SyncSettings />
        <ThemeSettings />
        <RowGroup>
          <ListRow
            leading={<Icon icon={Languages} color="link" />}
            title={t('settings:language.title')}
            trailing={<AppText color="muted">{languageName}</AppText>}
            onPress={() => navigation.navigate('Language')}
          />
          <ListRow
            leading={<Icon icon={Link} color="link" />}
            title={t('common:actions.replaceUrl')}
            onPress={() => navigation.navigate('ReplaceUrl')}
          />
          <ListRow
            leading={<Icon icon={Stethoscope} color="link" />}
            title={t('troubleshooting:title')}
            onPress={() => navigation.navigate('Troubleshooting')}
          />
          <ListRow
            leading={<Icon icon={Info} color="link" />}
            title={t('settings:about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {disconnectStatus === 'failed' && (
          <Banner
            tone="danger"
            title={t('errors:disconnect.title')}
            remedy={t('errors:disconnect.remedy')}
          />
        )}
        <Button
          variant="destructive"
          icon={Unplug}
          label={t('settings:disconnect.action')}
          isLoading={disconnectStatus === 'pending'}
          onPress={() => void requestDisconnect()}
        />
      </ScrollContent>
    </Screen>
  );
}
