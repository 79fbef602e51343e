import type { Namespace } from '@/locales/resources';
import { toast } from '@/stores/overlays';
import { describeError } from './describeError';

/** An `onError` for an action that has no form to show its failure in. */
export function toastError(preferred?: Namespace) {
  return (error: unknown) => toast({ tone: 'danger', title: describeError(error, preferred) });
}
