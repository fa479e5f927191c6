import type {TFunction} from 'i18next';

import type {SyncAttempt} from '../sync/SyncAttempt';

/** Returns text such as `OK, 3 values` or `Skipped`. */
export function formatAttemptResult(
  t: TFunction,
  attempt: SyncAttempt,
): string {
  const result = t(`history:result.${attempt.result}`);

  return attempt.result === 'ok' || attempt.valueCount > 0
    ? t('history:resultWithValues', {result, count: attempt.valueCount})
    : result;
}
