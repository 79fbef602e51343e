import { useAccountSync } from '@/hooks/useAccountSync';

/** Runs what must go on behind every screen while someone is signed in. */
export function SignedInServices() {
  useAccountSync();
  return null;
}
