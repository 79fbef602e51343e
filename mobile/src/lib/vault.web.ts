// A browser has no keychain. Session storage ends with its tab, and lets two tabs be two users.

export async function getItemAsync(key: string): Promise<string | null> {
  return sessionStorage.getItem(key);
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  sessionStorage.setItem(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  sessionStorage.removeItem(key);
}
