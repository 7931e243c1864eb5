import { Platform } from 'react-native';

function getDevelopmentApiUrl(): string {
  // 10.0.2.2 is the Android emulator's alias for its host's loopback interface.
  const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return `http://${host}:4000`;
}

export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received ${configuredUrl}`,
    );
  }
  return (configuredUrl || getDevelopmentApiUrl()).replace(/\/+$/, '');
}
