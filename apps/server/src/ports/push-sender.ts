export interface PushSender {
  /** Returns the subset of pushTokens that the push service reports as no longer registered. */
  sendNotification(pushTokens: string[], notification: PushNotification): Promise<{ unregisteredTokens: string[] }>;
}

export interface PushNotification {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}
