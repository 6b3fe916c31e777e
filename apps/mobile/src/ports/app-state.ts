export interface AppState {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe: (listener: (isInForeground: boolean) => void) => () => void;
}
