import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as api from "../api/search";
import { paged } from "./paged";
import { queryClient } from "./queryClient";

// Each query has a key of its own, so a late reply can never take the place of a newer one.
const asking = (name, fetch, query) => ({
    queryKey: ["search", name, query],
    queryFn: ({ signal }) => fetch({ ...query, signal }),
});

// The last answer stays in view while the next is on its way.
const steady = { placeholderData: keepPreviousData };

// Seats sell, so a list that was left is not shown again from memory.
const fresh = { gcTime: 0 };

export const useHome = (viewpoint, options) =>
    useQuery({ ...asking("home", api.fetchHome, viewpoint), ...steady, ...options });

export const useResults = (query, options) =>
    useInfiniteQuery({
        ...paged(["search", "results", query], (page) => api.fetchResults({ ...query, ...page })),
        ...fresh,
        ...options,
    });

export const useResultCount = (query) =>
    useQuery({ ...asking("count", api.fetchResults, { ...query, limit: 1 }), ...steady });

export const useMapMarkers = (query, options) =>
    useQuery({ ...asking("map", api.fetchMap, query), ...steady, ...fresh, ...options });

export const useAlternatives = (query) =>
    useQuery({ ...asking("alternatives", api.fetchAlternatives, query), ...fresh });

export const useSuggestions = (query) =>
    useQuery({
        ...asking("suggestions", api.fetchSuggestions, query),
        ...(query.q ? steady : { enabled: false }),
    });

const placesNamed = (q) => ({ ...asking("places", api.fetchPlaces, { q }), staleTime: Infinity });

export const usePlaces = (q) => useQuery({ ...placesNamed(q), ...steady });

// Undefined when there is none, or no answer; `usePlaces` shows which.
export const findBestPlace = async (q) => {
    const query = placesNamed(q);
    await queryClient.prefetchQuery(query);
    return queryClient.getQueryData(query.queryKey)?.items[0];
};
