const flatten = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

// Options for `useInfiniteQuery` over one of the API's lists. Its data is the first page with the
// items of all pages.
export const paged = (queryKey, fetchPage) => ({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flatten,
});
