import type { CallInput, Route } from '@fruit-auction/contract';
import { useMutation } from '@tanstack/react-query';
import { call, type InputArgs, type Reply } from '@/api/client';
import { markStale, type Topic } from '@/api/queries';
import { useIdempotencyKey } from './useIdempotencyKey';

interface ActionOptions<R extends Route> {
  /** Refetched afterwards, even after a failure: a lost reply may hide a success. */
  stale?: Topic[];
  onSuccess?: (reply: Reply<R>, input: CallInput<R>) => unknown;
  onError?: (error: Error) => unknown;
}

/** A mutation that calls one route. An idempotent route gets one key for all tries of one input. */
export function useAction<R extends Route>(route: R, options: ActionOptions<R> = {}) {
  const { keyFor, release } = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: CallInput<R>) => {
      const keyed = route.idempotent ? { idempotencyKey: keyFor(input), ...input } : input;
      return call(route, ...([keyed] as InputArgs<R, never>));
    },
    onSuccess: (reply, input) => {
      release();
      return options.onSuccess?.(reply, input);
    },
    onError: options.onError,
    onSettled: () => markStale(...(options.stale ?? [])),
  });
}
