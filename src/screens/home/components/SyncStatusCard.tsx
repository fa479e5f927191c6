import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Minus from 'lucide-react-native/icons/minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Logo} from '../../../components/Logo';
import {Note} from '../../../components/Note';
import type {StatusAppearance} from '../../../components/StatusIcon';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useNowMs} from '../../../contexts/TimeProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useLayout} from '../../../hooks/useLayout';
import {formatRelativeTime} from '../../../lib/format/dates';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {selectEnabledTypeCount} from '../../../store/selectors';
import type {ConnectionState} from '../../../store/slices/configSlice';
import {useManualSync} from '../useManualSync';

const BADGE_APPEARANCES: Record<ConnectionState, StatusAppearance> = {
  connected: {tone: 'success', icon: Check},
  error: {tone: 'danger', icon: X},
  notSet: {tone: 'neutral', icon: Minus},
};

export function SyncStatusCard() {
  const {t} = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const navigation = useAppNavigation();
  const {isNarrow} = useLayout();
  const {isRunning, startSync} = useManualSync();
  const {connectionState, intervalMinutes, lastSuccessAtMs} = useAppSelector(
    state => state.config,
  );
  const typeCount = useAppSelector(selectEnabledTypeCount);
  const isSyncing =
    useAppSelector(state => state.session.isSyncing) || isRunning;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isNarrow && <Logo size={44} />}
        <View accessible className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="heading" weight="medium">
              {t('home:hubName')}
            </AppText>
            <Badge
              label={t(`home:connectionState.${connectionState}`)}
              {...BADGE_APPEARANCES[connectionState]}
            />
          </View>
          <Caption>
            {lastSuccessAtMs === null
              ? t('home:neverSynced')
              : t('home:lastSync', {
                  time: formatRelativeTime(locale, lastSuccessAtMs, nowMs),
                })}
          </Caption>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        <Note
          isInCard
          icon={Timer}
          text={t('common:approximateInterval', {minutes: intervalMinutes})}
        />
        <Note
          isInCard
          icon={ListChecks}
          text={t('common:typesShared', {count: typeCount})}
        />
      </View>
      {connectionState === 'notSet' ? (
        <Button
          icon={Link}
          label={t('home:connect')}
          onPress={() => navigation.navigate('ReplaceUrl')}
        />
      ) : (
        <Button
          icon={RefreshCw}
          label={isSyncing ? t('home:syncing') : t('home:syncNow')}
          isLoading={isSyncing}
          onPress={startSync}
        />
      )}
    </Card>
  );
}
