import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { ApiError } from '@/api/ApiError';

const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The server says when data changes, so moving between screens need not refetch.
      staleTime: 15_000,
      // A covered screen does not observe its queries, and should still have them on return.
      gcTime: 30 * 60_000,
      // What changed while we were away was never announced to us.
      refetchOnReconnect: 'always',
      retry: (failures, error) =>
        failures < MAX_RETRIES && !(error instanceof ApiError && error.isRefusal),
    },
    // By default an offline change waits and is sent later. A bid or a payment must fail at once.
    mutations: { networkMode: 'always' },
  },
});

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});
