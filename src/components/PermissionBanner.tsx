import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../hooks/storeHooks';
import {syncNow} from '../store/thunks/syncNow';
import {Banner} from './Banner';

/** Appears after Health has failed to show its permission sheet. A manual sync requests it again. */
export function PermissionBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => state.session.permissionRequestStatus === 'failed',
  );
  if (!hasFailed) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      title={t('errors:permissionRequest.title')}
      remedy={t('errors:permissionRequest.remedy')}
      action={{
        label: t('common:actions.tryAgain'),
        onPress: () => void dispatch(syncNow()),
      }}
    />
  );
}
