import { useAccountSync } from '@/hooks/useAccountSync';
import { useLiveLink } from '@/hooks/useLiveLink';

/** Runs what must go on behind every screen while someone is signed in. */
export function SignedInServices() {
  useAccountSync();
  useLiveLink();
  return null;
}
