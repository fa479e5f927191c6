import type {TFunction} from 'i18next';

import type {SyncAttempt} from '../sync/SyncAttempt';

interface AttemptDescription {
  /** What happened. */
  title: string;
  /** What it means and what to do. */
  text: string;
}

export function describeAttempt(
  t: TFunction,
  attempt: SyncAttempt,
): AttemptDescription {
  switch (attempt.result) {
    case 'ok':
      return {
        title: t('history:detail.deliveredTitle'),
        text:
          attempt.valueCount > 0
            ? t('history:detail.deliveredText')
            : t('history:detail.nothingNewText'),
      };
    case 'failed':
      return {
        title: t(`errors:sync.${attempt.errorCode}.title`),
        text: t(`errors:sync.${attempt.errorCode}.remedy`),
      };
    case 'skipped':
      return {
        title: t(`errors:skip.${attempt.errorCode}.title`),
        text: t(`errors:skip.${attempt.errorCode}.remedy`),
      };
  }
}
