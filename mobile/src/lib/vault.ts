import * as SecureStore from 'expo-secure-store';

export { deleteItemAsync, getItemAsync } from 'expo-secure-store';

/** By default iOS refuses a write while locked, which would lose a token renewed in a pocket. */
export function setItemAsync(key: string, value: string): Promise<void> {
  const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  return SecureStore.setItemAsync(key, value, { keychainAccessible });
}
