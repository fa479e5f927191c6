import {useTranslation} from 'react-i18next';

import {getRemedyRoute} from '../../../navigation/getRemedyRoute';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {HubResult} from '../useConnectionChecks';
import {CheckRow} from './CheckRow';

export function HubCheck({result}: {result: HubResult}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const title = t('troubleshooting:hub.title');

  if (result === 'checking') {
    return (
      <CheckRow
        title={title}
        status="pending"
        summary={t('troubleshooting:checking')}
      />
    );
  }
  if (result === 'offline') {
    return (
      <CheckRow
        title={title}
        status="pending"
        summary={t('troubleshooting:hub.needsNetwork')}
      />
    );
  }
  if (result === 'reachable') {
    return (
      <CheckRow
        title={title}
        status="passed"
        summary={t('troubleshooting:hub.reachable')}
      />
    );
  }

  // A direct URL becomes unreachable when the router gives the hub another address.
  const mayNeedNewUrl =
    result === 'unreachable' || getRemedyRoute(result) === 'ReplaceUrl';
  const replaceUrlAction = {
    label: t('common:actions.replaceUrl'),
    onPress: () => navigation.navigate('ReplaceUrl'),
  };

  return (
    <CheckRow
      title={title}
      status="failed"
      summary={t(`errors:sync.${result}.title`)}
      detail={t(`errors:sync.${result}.remedy`)}
      action={mayNeedNewUrl ? replaceUrlAction : undefined}
    />
  );
}
