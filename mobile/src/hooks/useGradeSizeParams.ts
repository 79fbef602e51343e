import type { GradeSizeChoice } from '@/components/explore/GradeSizeFilter';
import { filterParams } from '@/utils/exploreFilters';
import { useExploreFilters } from './useExploreFilters';

/** `value` and `onChange` for a `GradeSizeFilter` kept in the route, and the same as an API `query`. */
export function useGradeSizeParams() {
  const [{ grade = [], size = [] }, change] = useExploreFilters();
  return {
    value: { grades: grade, sizes: size },
    onChange: ({ grades, sizes }: GradeSizeChoice) => change({ grade: grades, size: sizes }),
    query: filterParams({ grade, size }),
  };
}
