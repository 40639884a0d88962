// Each page costs a request to refresh, so a list scrolled far down is refreshed less often.
export const REFRESH_PER_PAGE = 10_000;

const flatten = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

// Options for `useInfiniteQuery` over one of the API's lists. Its data is the first page with the
// items of all pages.
export const paged = (queryKey, fetchPage) => ({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: ({ state }) => REFRESH_PER_PAGE * ((state.data?.pages.length ?? 1) - 1),
    select: flatten,
});
