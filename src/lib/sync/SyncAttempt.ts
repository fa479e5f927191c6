import type {TypeId} from '../../../protocol/catalog';
import type {HubErrorCode} from '../../api/HubClient';
import type {HealthErrorCode} from '../health/HealthError';

export type SyncTrigger = 'interval' | 'live' | 'manual';

export type ConnectionErrorCode = HubErrorCode | 'offline';

export type SyncErrorCode =
  | ConnectionErrorCode
  /** The keychain is inaccessible. */
  | 'keychain'
  /** The keychain holds no sync URL. */
  | 'missingUrl';

export type SkipReason =
  | 'locked'
  /** The background time ran out before the hub could answer. */
  | 'deadlineExceeded';

export type SyncResult =
  | {result: 'ok'; errorCode: null; httpStatus: number}
  | {result: 'failed'; errorCode: SyncErrorCode; httpStatus: number | null}
  | {result: 'skipped'; errorCode: SkipReason; httpStatus: null};

export interface ReadFailure {
  typeId: TypeId;
  errorCode: HealthErrorCode;
}

/** One entry of the sync log. */
export type SyncAttempt = SyncResult & {
  id: string;
  startedAtMs: number;
  finishedAtMs: number;
  trigger: SyncTrigger;
  /** A sleep summary counts as one value. */
  valueCount: number;
  /** The types of the values, whether or not the hub accepted them. */
  typeIds: TypeId[];
  /** The types that could not be read. They do not stop the others. */
  readFailures: ReadFailure[];
};
