import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../hooks/storeHooks';
import {getRemedyRoute} from '../../../navigation/getRemedyRoute';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function SyncErrorBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const errorCode = useAppSelector(state => state.config.lastErrorCode);
  if (!errorCode) {
    return null;
  }

  return (
    <Banner
      tone={errorCode === 'offline' ? 'warning' : 'danger'}
      title={t(`errors:sync.${errorCode}.title`)}
      remedy={t(`errors:sync.${errorCode}.remedy`)}
      action={{
        label: t('common:actions.fix'),
        onPress: () => navigation.navigate(getRemedyRoute(errorCode)),
      }}
    />
  );
}
