export interface NetworkService {
  /** Reports whether the server at `healthUrl` is reachable. Returns the unsubscribe function. */
  watchReachability(healthUrl: string, listener: (isReachable: boolean) => void): () => void;
  /** Checks reachability now instead of at the next interval. */
  refreshReachability(): void;
}
