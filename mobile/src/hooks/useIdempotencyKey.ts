import { useState } from 'react';
import { newUuid } from '@/utils/uuid';

/** Gives the same key each time the same submission is tried, until `release` after its success. */
export function useIdempotencyKey() {
  const [keeper] = useState(() => {
    const keys = new Map<string, string>();
    return {
      keyFor(submission: unknown): string {
        const content = JSON.stringify(submission);
        const key = keys.get(content) ?? newUuid();
        keys.set(content, key);
        return key;
      },
      release: () => keys.clear(),
    };
  });
  return keeper;
}
