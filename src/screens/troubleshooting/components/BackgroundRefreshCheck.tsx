import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../../hooks/storeHooks';
import {useSystemLinks} from '../../../hooks/useSystemLinks';
import {CheckRow} from './CheckRow';

export function BackgroundRefreshCheck() {
  const {t} = useTranslation();
  const {openAppSettings} = useSystemLinks();
  const status = useAppSelector(state => state.session.backgroundRefreshStatus);
  const title = t('troubleshooting:backgroundRefresh.title');
  const summary = t(`troubleshooting:backgroundRefresh.status.${status}`);

  if (status === 'available') {
    return <CheckRow title={title} status="passed" summary={summary} />;
  }
  return (
    <CheckRow
      title={title}
      status="warning"
      summary={summary}
      detail={t(`errors:backgroundRefresh.${status}.remedy`)}
      actions={[
        {label: t('common:actions.openSettings'), onPress: openAppSettings},
      ]}
    />
  );
}
