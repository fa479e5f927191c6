export type HealthErrorCode =
  /** The health store is encrypted because the phone is locked. */
  | 'locked'
  /** The permission sheet has never been shown for the type. */
  | 'neverRequested'
  /** This device or iOS version lacks the type. */
  | 'unsupported'
  /** Any other failure, such as a unit or statistic that does not fit the type. */
  | 'queryFailed';

export class HealthError extends Error {
  readonly code: HealthErrorCode;

  constructor(code: HealthErrorCode, message: string) {
    super(message);
    this.name = 'HealthError';
    this.code = code;
  }
}
