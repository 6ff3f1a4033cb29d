import { QueryClient } from '@tanstack/react-query';

/** One client serves one user in one organization, so cached lists never cross either boundary. */
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A list fails at once with a Retry button, and reloads when the server is back.
      queries: { networkMode: 'always', retry: false },
      // A mutation's result, which may hold a keypad code, is dropped with its screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export { createQueryClient };
