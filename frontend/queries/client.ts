import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default waits for a timer, and a screen opened in between would show what was there before a save.
notifyManager.setScheduler(queueMicrotask);

/** The device is the source of nearly everything, so nothing goes stale or pauses offline. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: Infinity,
      gcTime: Infinity,
      networkMode: 'always',
      retry: false,
      structuralSharing: false,
    },
    mutations: { networkMode: 'always' },
  },
});
