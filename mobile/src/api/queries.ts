import type { CallInput, Page, RefreshTopic, Route } from '@fruit-auction/contract';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { keptOffline } from '@/lib/offlineCache';
import { queryClient } from '@/lib/queryClient';
import { pause } from '@/utils/pause';
import { call, type InputArgs, type Reply } from './client';

/** A topic that the server can mark stale, or `lot`, which its own frames keep fresh. */
export type Topic = RefreshTopic | 'lot';

const REFETCH_GAP_MS = 100;
const BROADCAST_GAP_MS = 3000;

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

const refetching = new Set<Topic>();
const staleAgain = new Set<Topic>();

async function refetchTopic(topic: Topic): Promise<void> {
  staleAgain.add(topic);
  if (refetching.has(topic)) return;
  refetching.add(topic);
  const filter = { queryKey: [topic] };
  while (staleAgain.delete(topic)) {
    // A load under way may have read the old state. It is left to finish and then repeated:
    // cancelling it would starve a slow link for as long as changes keep coming.
    if (queryClient.isFetching(filter)) staleAgain.add(topic);
    await queryClient.invalidateQueries(filter, { cancelRefetch: false });
    if (staleAgain.has(topic)) await pause(REFETCH_GAP_MS);
  }
  refetching.delete(topic);
}

const restingBroadcasts = new Map<Topic, { heardAgain: boolean }>();

/** For the server's `refresh` frames. Those for everyone can come each second, and 4G is dear. */
export function markStaleOnNews(topic: Topic): void {
  const resting = restingBroadcasts.get(topic);
  if (resting) return void (resting.heardAgain = true);
  markStale(topic);
  if (topic !== 'catalogue' && topic !== 'explore') return;
  const rest = { heardAgain: false };
  restingBroadcasts.set(topic, rest);
  setTimeout(() => {
    restingBroadcasts.delete(topic);
    if (rest.heardAgain) markStaleOnNews(topic);
  }, BROADCAST_GAP_MS);
}

export function markStale(...topics: Topic[]): void {
  for (const topic of topics) void refetchTopic(topic);
}
