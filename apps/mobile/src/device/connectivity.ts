export interface Connectivity {
  /** Calls `listener` when a network becomes available. Returns the function that removes it. */
  addReconnectListener(listener: () => void): () => void;
}
