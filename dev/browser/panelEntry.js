import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import Preview from './panel/Preview.js';

// The preview server is local, so requests go ahead even when the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 1000, retry: false },
    mutations: { networkMode: 'always', onSuccess: () => queryClient.invalidateQueries() },
  },
});

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <Preview />
  </QueryClientProvider>,
);
