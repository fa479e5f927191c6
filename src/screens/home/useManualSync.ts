import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/showToast';
import {useAppDispatch} from '../../hooks/storeHooks';
import type {SyncAttempt} from '../../lib/sync/SyncAttempt';
import {syncNow} from '../../store/thunks/syncNow';

/** `isRunning` covers only the caller's own sync, so an automatic one does not pull the list down. */
export function useManualSync() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);

  /** Other failures need no toast, because their banner appears. */
  function reportResult(attempt: SyncAttempt | null): void {
    if (attempt?.errorCode === 'offline') {
      showToast('offline', t('home:toast.offline'));
    } else if (attempt?.result === 'skipped') {
      showToast('failure', t(`errors:skip.${attempt.errorCode}.title`));
    } else if (attempt?.result === 'ok') {
      const count = attempt.valueCount;
      showToast(
        'success',
        count > 0 ? t('home:toast.sent', {count}) : t('home:toast.nothingNew'),
      );
    }
  }

  function startSync(): void {
    setIsRunning(true);
    void dispatch(syncNow())
      .then(reportResult)
      .finally(() => setIsRunning(false));
  }

  return {isRunning, startSync};
}
