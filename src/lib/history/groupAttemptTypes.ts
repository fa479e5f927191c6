import type {TypeId} from '../../../protocol/catalog';
import {sortTypesByName} from '../catalog/sortTypesByName';
import type {DisplayLocale} from '../format/DisplayLocale';
import type {Section} from '../format/flattenSections';
import type {HealthErrorCode} from '../health/HealthError';
import type {SyncAttempt} from '../sync/SyncAttempt';

type AttemptSectionId = 'unread' | 'sent' | 'undelivered';

interface AttemptType {
  typeId: TypeId;
  /** Present if the type could not be read. */
  errorCode?: HealthErrorCode;
}

export function groupAttemptTypes(
  locale: DisplayLocale,
  attempt: SyncAttempt,
): Section<AttemptSectionId, AttemptType>[] {
  return [
    {id: 'unread', items: attempt.readFailures},
    {
      id: attempt.result === 'ok' ? 'sent' : 'undelivered',
      items: sortTypesByName(locale, attempt.typeIds).map(typeId => ({typeId})),
    },
  ];
}
