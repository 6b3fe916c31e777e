const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface BackoffTimer {
  /** Schedules the callback after twice the previous delay. Does nothing while a call is scheduled. */
  scheduleRetry: () => void;
  /** Cancels a scheduled call and returns to the initial delay. */
  resetBackoff: () => void;
}

export function createBackoffTimer(callback: () => void): BackoffTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry() {
      if (timer !== undefined) {
        return;
      }
      // The jitter keeps phones from all reconnecting at the same instant after a server restart.
      const jitterFactor = 0.75 + Math.random() / 4;
      timer = setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs * jitterFactor);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },

    resetBackoff() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
