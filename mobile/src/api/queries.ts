import type { CallInput, Page, RefreshTopic, Route } from '@fruit-auction/contract';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { keptOffline } from '@/lib/offlineCache';
import { queryClient } from '@/lib/queryClient';
import { call, type InputArgs, type Reply } from './client';

/** A topic that the server can mark stale, or `lot`, which its own frames keep fresh. */
export type Topic = RefreshTopic | 'lot';

interface CacheOptions {
  /** Keeps a copy on the phone, to show while offline. */
  offline?: boolean;
}

function read<R extends Route>(route: R, input: unknown, config: AxiosRequestConfig) {
  return call(route, ...([input, config] as InputArgs<R, AxiosRequestConfig>));
}

export function routeQuery<R extends Route>(
  topic: Topic,
  route: R,
  ...[input, options]: InputArgs<R, CacheOptions>
) {
  return queryOptions({
    queryKey: [topic, route.path, input ?? {}] as const,
    queryFn: ({ signal }): Promise<Reply<R>> => read(route, input, { signal }),
    ...(options?.offline && keptOffline),
  });
}

export function pagedQuery<R extends Route>(
  topic: Topic,
  route: R,
  ...[input, options]: InputArgs<R, CacheOptions>
) {
  const query = input?.query as CallInput<R>['query'] & object;
  return infiniteQueryOptions({
    queryKey: [topic, route.path, input ?? {}, 'pages'] as const,
    queryFn: ({ pageParam, signal }): Promise<Reply<R>> =>
      read(route, { ...input, query: { ...query, cursor: pageParam ?? undefined } }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    ...(options?.offline && keptOffline),
  });
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function markStale(...topics: Topic[]): void {
  for (const topic of topics) {
    const filter = { queryKey: [topic] };
    // A first load under way may have read the old state, and invalidating alone would reuse it.
    void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  }
}
