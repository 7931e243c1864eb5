export interface Connectivity {
  /**
   * Calls `listener` with the current state once it is known, then on each
   * change. Returns the function that unsubscribes.
   */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
