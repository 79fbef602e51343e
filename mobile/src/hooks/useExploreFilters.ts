import { router, useLocalSearchParams } from 'expo-router';
import { filterParams, readFilters, type ExploreFilters } from '@/utils/exploreFilters';

export type ChangeFilters = (change: ExploreFilters) => void;

const changeFilters: ChangeFilters = (change) => router.setParams(filterParams(change));

/** Filters live in the route, so they survive going back, a reload and a shared link. */
export function useExploreFilters(): [ExploreFilters, ChangeFilters] {
  return [readFilters(useLocalSearchParams()), changeFilters];
}
