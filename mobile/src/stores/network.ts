import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// Online means that our server answers. `api/reachability` decides, and react-query holds the flag.

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
