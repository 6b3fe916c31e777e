const DEVELOPMENT_API_PORT = 3000;

/** Without `configuredUrl`, the API is on the machine whose Metro server, at `metroHostUri`, delivered the bundle. */
export function resolveApiUrl(configuredUrl: string | undefined, metroHostUri: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (metroHostUri === undefined) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return `http://${metroHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
