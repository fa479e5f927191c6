import {useTranslation} from 'react-i18next';

import {DAY_MS} from '../../../../protocol/durations';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useNowMs} from '../../../contexts/TimeProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {formatRelativeTime} from '../../../lib/format/dates';
import {CheckRow} from './CheckRow';

/** Gaps of several hours are normal, at night above all. */
const OVERDUE_AGE_MS = DAY_MS;

export function BackgroundSyncCheck() {
  const {t} = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const lastRunAtMs = useAppSelector(
    state => state.syncProgress.lastBackgroundSyncAtMs,
  );
  const title = t('troubleshooting:backgroundSync.title');
  const remedy = t('troubleshooting:backgroundSync.remedy');

  if (lastRunAtMs === null) {
    return (
      <CheckRow
        title={title}
        status="pending"
        summary={t('troubleshooting:backgroundSync.never')}
        detail={remedy}
      />
    );
  }

  const summary = t('troubleshooting:backgroundSync.lastRun', {
    time: formatRelativeTime(locale, lastRunAtMs, nowMs),
  });
  return nowMs - lastRunAtMs > OVERDUE_AGE_MS ? (
    <CheckRow
      title={title}
      status="warning"
      summary={summary}
      detail={remedy}
    />
  ) : (
    <CheckRow title={title} status="passed" summary={summary} />
  );
}
