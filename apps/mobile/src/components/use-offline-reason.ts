import { useIsOnline } from '../offline/use-is-online';

/** Returns the text to show on a control that is disabled for lack of a network, or undefined if it is usable. */
export function useOfflineReason(requiresNetwork = false): string | undefined {
  const isOnline = useIsOnline();
  return requiresNetwork && !isOnline ? 'Needs internet' : undefined;
}
