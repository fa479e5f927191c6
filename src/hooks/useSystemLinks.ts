import {useTranslation} from 'react-i18next';

import {showToast} from '../components/showToast';
import {useServices} from '../contexts/ServicesContext';

/** Opens system apps, and tells the user if that fails. Health can be deleted or restricted. */
export function useSystemLinks() {
  const {t} = useTranslation();
  const {systemLinks} = useServices();
  const showFailure = () => showToast('failure', t('errors:systemLink'));

  return {
    openAppSettings: () =>
      void systemLinks.openAppSettings().catch(showFailure),
    openHealthApp: () => void systemLinks.openHealthApp().catch(showFailure),
  };
}
