export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
