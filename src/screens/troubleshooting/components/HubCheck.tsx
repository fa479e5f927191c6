import {useTranslation} from 'react-i18next';

import {useSystemLinks} from '../../../hooks/useSystemLinks';
import {getRemedyRoute} from '../../../navigation/getRemedyRoute';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {HubResult} from '../useConnectionChecks';
import {CheckRow} from './CheckRow';

export function HubCheck({result}: {result: HubResult}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {openAppSettings} = useSystemLinks();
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

  const replaceUrl = {
    label: t('common:actions.replaceUrl'),
    onPress: () => navigation.navigate('ReplaceUrl'),
  };
  const openSettings = {
    label: t('common:actions.openSettings'),
    onPress: openAppSettings,
  };
  const actions = getRemedyRoute(result) === 'ReplaceUrl' ? [replaceUrl] : [];
  if (result === 'unreachable') {
    // A direct URL needs the local network permission, and changes with the hub's address.
    actions.push(openSettings, replaceUrl);
  }

  return (
    <CheckRow
      title={title}
      status="failed"
      summary={t(`errors:sync.${result}.title`)}
      detail={t(`errors:sync.${result}.remedy`)}
      actions={actions}
    />
  );
}
