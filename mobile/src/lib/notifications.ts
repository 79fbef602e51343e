import Constants from 'expo-constants';

interface NotificationService {
  api: typeof import('expo-notifications');
  projectId: string;
}

/** Undefined until the build names a push project. Loaded late, as Expo Go on Android lacks it. */
export function notificationService(): NotificationService | undefined {
  const projectId: string | undefined = Constants.expoConfig?.extra?.pushProjectId;
  return projectId ? { api: require('expo-notifications'), projectId } : undefined;
}
