import { lot as lotSchema, type LotDetail } from '@fruit-auction/contract';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { lotQuery } from '@/api/endpoints/auction';

const DEEPEST_LIST = 4;

function findLot(data: unknown, id: string, depth: number): LotDetail | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('id' in data && data.id === id) {
    const parsed = lotSchema.safeParse(data);
    return parsed.success ? { ...parsed.data, nextLot: null } : undefined;
  }
  if (depth === DEEPEST_LIST) return undefined;
  for (const part of Object.values(data)) {
    const found = findLot(part, id, depth + 1);
    if (found) return found;
  }
}

function cachedLot(queryClient: QueryClient, id: string) {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state);
  for (const { data, dataUpdatedAt } of states.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)) {
    const lot = findLot(data, id, 0);
    if (lot) return { initialData: lot, initialDataUpdatedAt: dataUpdatedAt };
  }
}

/** Opens at once with the copy from whichever list led here, since seconds count on a slow link. */
export function useLotDetail(id: string) {
  const queryClient = useQueryClient();
  const copy = useMemo(() => cachedLot(queryClient, id), [queryClient, id]);
  return useQuery({ ...lotQuery(id), ...copy, staleTime: 0 });
}
