import { QueryClient } from '@tanstack/react-query';

// Failures show at once, with a way to retry; `startApp` refetches everything when the gateway is back.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { retry: false, networkMode: 'always', staleTime: 5_000 },
        mutations: { networkMode: 'always' },
    },
});
