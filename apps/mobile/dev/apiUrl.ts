import Constants from 'expo-constants';

declare global {
  /** Set by end-to-end tests before the bundle loads, so that one web build works with any server. */
  var lintelApiUrl: string | undefined;
}

const DEFAULT_SERVER_PORT = '3000';

/** On a phone `localhost` is the phone itself, so the hostname is taken from Expo's dev server. */
function getDevHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : window.location.hostname;
}

export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT;
  return globalThis.lintelApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${getDevHostname()}:${port}`;
}
