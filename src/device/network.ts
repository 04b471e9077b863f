export interface Network {
  /** Calls back with the state now and at each change. Returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
  /** Looks again, since changes in the background can be missed. */
  refresh(): void;
}
