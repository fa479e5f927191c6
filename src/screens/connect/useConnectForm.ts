import {useState} from 'react';
import {Keyboard} from 'react-native';

import {validateSyncUrl} from '../../api/validateSyncUrl';
import {useServices} from '../../contexts/ServicesContext';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useOnAppActive} from '../../hooks/useOnAppActive';
import {useRequestSignal} from '../../hooks/useRequestSignal';
import {connectHub, type ConnectErrorCode} from '../../store/thunks/connectHub';

export type ConnectFormErrorCode = ConnectErrorCode | 'emptyClipboard';

export function useConnectForm(onConnected: () => void) {
  const dispatch = useAppDispatch();
  const {clipboard} = useServices();
  const createRequestSignal = useRequestSignal();
  const [url, setUrl] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [errorCode, setErrorCode] = useState<ConnectFormErrorCode | null>(null);

  function changeUrl(text: string): void {
    setUrl(text);
    setErrorCode(null);
  }

  /** Sends no ping, because the clipboard can hold any site's URL and the user has not seen it yet. */
  async function pasteUrl(): Promise<void> {
    setErrorCode(null);
    const text = (await clipboard.getText()).trim();
    if (text === '') {
      setErrorCode('emptyClipboard');
      return;
    }

    const validation = validateSyncUrl(text);
    setUrl(text);
    setErrorCode(validation.isValid ? null : validation.errorCode);
  }

  async function submitUrl(): Promise<void> {
    Keyboard.dismiss();
    setErrorCode(null);
    setIsChecking(true);

    const signal = createRequestSignal();
    const connectErrorCode = await dispatch(connectHub(url, signal));
    setIsChecking(false);
    if (signal.aborted) {
      return;
    }

    setErrorCode(connectErrorCode);
    if (connectErrorCode === null) {
      onConnected();
    }
  }

  // The first request to a LAN address raises iOS's local network alert, and can fail before the user answers.
  useOnAppActive(() => {
    if (errorCode === 'unreachable') {
      void submitUrl();
    }
  });

  return {url, isChecking, errorCode, changeUrl, pasteUrl, submitUrl};
}
