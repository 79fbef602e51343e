import type { GradeSizeChoice } from '@/components/explore/GradeSizeFilter';
import { useExploreFilters } from './useExploreFilters';

/** `value` and `onChange` for a `GradeSizeFilter` kept in the route. */
export function useGradeSizeParams() {
  const [{ grade = [], size = [] }, change] = useExploreFilters();
  return {
    value: { grades: grade, sizes: size },
    onChange: ({ grades, sizes }: GradeSizeChoice) => change({ grade: grades, size: sizes }),
  };
}
