import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useSystemLinks} from '../../../hooks/useSystemLinks';

export function BackgroundRefreshBanner() {
  const {t} = useTranslation();
  const {openAppSettings} = useSystemLinks();
  const status = useAppSelector(state => state.session.backgroundRefreshStatus);
  if (status === 'available') {
    return null;
  }

  return (
    <Banner
      tone="warning"
      title={t(`errors:backgroundRefresh.${status}.title`)}
      remedy={t(`errors:backgroundRefresh.${status}.remedy`)}
      action={{label: t('common:actions.fix'), onPress: openAppSettings}}
    />
  );
}
