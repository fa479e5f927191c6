import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';

import {StatusMessage} from '../../../components/StatusMessage';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {selectNoValuesReason} from '../../../store/selectors';

const ICONS = {noTypes: ListChecks, awaitingSync: Send, noData: HeartPulse};

/** Appears while the hub holds no value at all. */
export function NoValuesMessage() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reason = useAppSelector(selectNoValuesReason);
  if (!reason) {
    return null;
  }

  const actions = {
    noTypes: {
      label: t('home:empty.noTypes.action'),
      onPress: () => navigation.navigate('Tabs', {screen: 'Data'}),
    },
    noData: {
      label: t('home:empty.noData.action'),
      onPress: () => navigation.navigate('Troubleshooting'),
    },
    awaitingSync: undefined,
  };

  return (
    <StatusMessage
      icon={ICONS[reason]}
      tone="info"
      title={t(`home:empty.${reason}.title`)}
      text={t(`home:empty.${reason}.text`)}
      action={actions[reason]}
    />
  );
}
