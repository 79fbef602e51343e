import { apiClient } from './client';

/** Signs in over HTTP, with the demo's fixed code unless given another. */
export async function signInAs(url: string, identifier: string, code = '000000') {
  const signedIn = await apiClient(url).post('/auth/verify', { identifier, code });
  return { ...signedIn.user, signedIn, ...apiClient(url, async () => signedIn.accessToken) };
}
