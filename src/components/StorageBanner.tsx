import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../hooks/storeHooks';
import {Banner} from './Banner';

/** Appears while the last write to storage has failed. */
export function StorageBanner() {
  const {t} = useTranslation();
  const hasFailed = useAppSelector(
    state => state.session.hasStorageWriteFailed,
  );
  if (!hasFailed) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      title={t('errors:storageWrite.title')}
      remedy={t('errors:storageWrite.remedy')}
    />
  );
}
