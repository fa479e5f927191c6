import {useTranslation} from 'react-i18next';

import {Caption} from '../../../components/Caption';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useNowMs} from '../../../contexts/TimeProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {formatRelativeTime} from '../../../lib/format/dates';

export function LastSyncCaption() {
  const {t} = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const lastSuccessAtMs = useAppSelector(state => state.config.lastSuccessAtMs);

  if (lastSuccessAtMs === null) {
    return <Caption>{t('home:neverSynced')}</Caption>;
  }

  const time = formatRelativeTime(locale, lastSuccessAtMs, nowMs);
  return <Caption>{t('home:lastSync', {time})}</Caption>;
}
