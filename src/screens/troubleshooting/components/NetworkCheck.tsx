import {useTranslation} from 'react-i18next';

import type {NetworkResult} from '../useConnectionChecks';
import {CheckRow} from './CheckRow';

export function NetworkCheck({result}: {result: NetworkResult}) {
  const {t} = useTranslation();
  const title = t('troubleshooting:network.title');

  switch (result) {
    case 'checking':
      return (
        <CheckRow
          title={title}
          status="pending"
          summary={t('troubleshooting:checking')}
        />
      );
    case 'online':
      return (
        <CheckRow
          title={title}
          status="passed"
          summary={t('troubleshooting:network.online')}
        />
      );
    case 'offline':
      return (
        <CheckRow
          title={title}
          status="failed"
          summary={t('errors:sync.offline.title')}
          detail={t('errors:sync.offline.remedy')}
        />
      );
  }
}
