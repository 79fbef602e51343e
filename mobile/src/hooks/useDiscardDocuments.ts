import { useEffect } from 'react';
import { discardDocuments } from '@/lib/handOver';

/** Removes shared bills and statements from the phone when their buyer signs out. */
export function useDiscardDocuments(): void {
  useEffect(() => discardDocuments, []);
}
