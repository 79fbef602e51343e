import { signedIn, type SignedIn, type User } from '@fruit-auction/contract';
import { create } from 'zustand';
import * as vault from '@/lib/vault';

const VAULT_KEY = 'session';

export const useSession = create<{ session: SignedIn | null }>(() => ({ session: null }));

export function currentSession(): SignedIn | null {
  return useSession.getState().session;
}

/** For screens behind the sign-in, which are never drawn without a user. */
export function useUser(): User {
  const user = useSession(({ session }) => session?.user);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}

// One at a time, so that a slow save cannot land after the sign-out that follows it.
let vaultWrites: Promise<unknown> = Promise.resolve();

/** Signs in, or out with null. Resolves once the vault holds the change. */
export function setSession(session: SignedIn | null): Promise<unknown> {
  useSession.setState({ session });
  vaultWrites = vaultWrites
    .then(() =>
      session
        ? vault.setItemAsync(VAULT_KEY, JSON.stringify(session))
        : vault.deleteItemAsync(VAULT_KEY),
    )
    .catch(console.error);
  return vaultWrites;
}

export function replaceUser(user: User): void {
  const session = currentSession();
  if (session?.user.id === user.id) void setSession({ ...session, user });
}

export async function restoreSession(): Promise<void> {
  try {
    const stored = await vault.getItemAsync(VAULT_KEY);
    useSession.setState({ session: stored ? signedIn.parse(JSON.parse(stored)) : null });
  } catch {
    // A keychain restored from another phone cannot be read. Signing in again replaces it.
    useSession.setState({ session: null });
  }
}
