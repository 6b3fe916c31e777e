import { focusManager, onlineManager } from '@tanstack/react-query';
import { createBackoffTimer } from '../api/backoff-timer';
import { sendWithTimeout } from '../api/send-with-timeout';
import type { Dependencies } from '../dependencies';

export interface ConnectivityMonitor {
  /** Reports whether a request received a response. */
  reportReachability: (isReachable: boolean) => void;
  stopMonitor: () => void;
}

/**
 * Feeds TanStack Query's onlineManager and focusManager. The app is online when the phone has a connection and the
 * server answers on it: a connection whose requests hang or fail counts as offline until a probe gets through.
 */
export function startConnectivityMonitor({
  apiUrl,
  appState,
  fetch,
  networkStatus,
  requestTimeoutMs,
}: Dependencies): ConnectivityMonitor {
  const probeTimer = createBackoffTimer(probeServer);
  const stopController = new AbortController();
  let isConnected = true;

  function setReachability(isReachable: boolean): void {
    if (stopController.signal.aborted) {
      return;
    }
    onlineManager.setOnline(isConnected && isReachable);
    if (isConnected && !isReachable) {
      probeTimer.scheduleRetry();
    }
  }

  function probeServer(): void {
    void sendWithTimeout((signal) => fetch(`${apiUrl}/health`, { signal }), requestTimeoutMs, stopController.signal)
      .then(
        () => true,
        () => false,
      )
      .then(setReachability);
  }

  const unsubscribeFromNetwork = networkStatus.subscribe((nextIsConnected) => {
    isConnected = nextIsConnected;
    probeTimer.resetBackoff();
    setReachability(true);
  });

  const unsubscribeFromAppState = appState.subscribe((isInForeground) => {
    focusManager.setFocused(isInForeground);
    if (isInForeground && isConnected && !onlineManager.isOnline()) {
      probeServer();
    }
  });

  return {
    reportReachability(isReachable) {
      // Only a real request resets the backoff. A link that carries just the small probe must not cause a retry loop.
      if (isReachable) {
        probeTimer.resetBackoff();
      }
      setReachability(isReachable);
    },

    stopMonitor() {
      stopController.abort();
      probeTimer.resetBackoff();
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      onlineManager.setOnline(true);
      focusManager.setFocused(undefined);
    },
  };
}
