import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../contexts/ServicesContext';
import {useAppDispatch} from '../../hooks/storeHooks';
import {disconnectHub} from '../../store/thunks/disconnectHub';

type DisconnectStatus = 'idle' | 'pending' | 'failed';

export function useDisconnect() {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const dispatch = useAppDispatch();
  const [disconnectStatus, setDisconnectStatus] =
    useState<DisconnectStatus>('idle');

  async function requestDisconnect(): Promise<void> {
    const isConfirmed = await dialogs.confirmDestructiveAction({
      title: t('settings:disconnect.title'),
      message: t('settings:disconnect.message'),
      confirmLabel: t('settings:disconnect.action'),
      cancelLabel: t('settings:disconnect.cancel'),
    });
    if (!isConfirmed) {
      return;
    }

    setDisconnectStatus('pending');
    const errorCode = await dispatch(disconnectHub());
    setDisconnectStatus(errorCode ? 'failed' : 'idle');
  }

  return {disconnectStatus, requestDisconnect};
}
