/** What the phone in the browser and the hub in the server have to agree on. */
export interface PreviewSession {
  /** A stored phone state with another id belongs to a hub that no longer exists. */
  id: string;
  startedAtMs: number;
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
}
