import type {SyncErrorCode} from '../lib/sync/SyncAttempt';

/** Returns the screen on which the user can fix `errorCode`. */
export function getRemedyRoute(
  errorCode: SyncErrorCode,
): 'ReplaceUrl' | 'Troubleshooting' {
  switch (errorCode) {
    case 'notRecognised':
    case 'rejected':
    case 'redirect':
    case 'missingUrl':
      return 'ReplaceUrl';
    case 'offline':
    case 'unreachable':
    case 'hubError':
    case 'keychain':
      return 'Troubleshooting';
  }
}
