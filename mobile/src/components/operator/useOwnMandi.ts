import { useQuery } from '@tanstack/react-query';
import { mandisQuery } from '@/api/endpoints/market';
import { useUser } from '@/stores/session';

/** The operator's mandi. Its name arrives a moment after its id. */
export function useOwnMandi() {
  const id = useUser().mandiId ?? '';
  const name = useQuery(mandisQuery).data?.items.find((mandi) => mandi.id === id)?.name;
  return { id, name };
}
