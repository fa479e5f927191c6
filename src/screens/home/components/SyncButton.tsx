import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useManualSync} from '../useManualSync';

/** Starts a manual sync, or leads to Connect if there is no sync URL. */
export function SyncButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isRunning, startSync} = useManualSync();
  const connectionState = useAppSelector(state => state.config.connectionState);
  const isSyncing =
    useAppSelector(state => state.session.isSyncing) || isRunning;

  if (connectionState === 'notSet') {
    return (
      <Button
        icon={Link}
        label={t('home:connect')}
        onPress={() => navigation.navigate('ReplaceUrl')}
      />
    );
  }
  return (
    <Button
      icon={RefreshCw}
      label={isSyncing ? t('home:syncing') : t('home:syncNow')}
      isLoading={isSyncing}
      onPress={startSync}
    />
  );
}
