import { matchQuery, MutationCache, QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
    // "always": offline, a call fails at once instead of waiting to fire later.
    defaultOptions: {
        queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
        mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
        // Once the server has answered a change, yes or no, what is on screen may be out of date.
        // A mutation narrows this with `meta.refreshes`, a list of query keys.
        onSettled: (data, error, variables, context, { meta }) => {
            if (error?.isOffline || error?.status === 401) return;
            queryClient.invalidateQueries({
                predicate: (query) =>
                    meta?.refreshes?.some((queryKey) => matchQuery({ queryKey }, query)) ?? true,
            });
        },
    }),
});
