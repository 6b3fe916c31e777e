export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Rejects without a network, and in a build that has no push credentials. */
  getPushToken: () => Promise<string>;
  /**
   * Calls `listener` once with the `data` of each tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
