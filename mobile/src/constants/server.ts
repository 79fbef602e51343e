import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEMO_PORT = 4000;

function defaultOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;
  // In development the demo runs on the computer that serves the bundle.
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${bundleHost}:${DEMO_PORT}`;
}

const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;

export const SERVER_ORIGIN = (configured || defaultOrigin()).replace(/\/+$/, '');

/** The full address of a path that the server gave, such as a photo's. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? SERVER_ORIGIN + path : path;
}
