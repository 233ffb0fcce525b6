import { NativeModules } from 'react-native';

const DEFAULT_DEBUG_API_PORT = '8000';

/** Returns `configuredUrl` without a trailing slash; throws unless it is HTTPS. */
export function getReleaseApiUrl(configuredUrl: string | undefined): string {
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `PSALMKEY_API_URL must start with https:// in a release build, got ${configuredUrl}`,
    );
  }
  return removeTrailingSlash(configuredUrl);
}

/**
 * Defaults to the host that served the bundle. That is the developer's computer
 * under the name by which this emulator, simulator or phone reaches it.
 */
export function getDebugApiUrl(
  configuredUrl: string | undefined,
  port = DEFAULT_DEBUG_API_PORT,
): string {
  if (configuredUrl) {
    return removeTrailingSlash(configuredUrl);
  }
  const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${bundleUrl.hostname || 'localhost'}:${port}`;
}

function removeTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}
