import { QueryClient } from '@tanstack/react-query';

/** Offline, a call fails at once and its screen says so. None waits to fire later by itself. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
