import { useMutation, useMutationState } from "@tanstack/react-query";
import * as api from "../api/bookmarks";
import { syncOfflineCopy } from "./offline/sync";
import { useOfflineCopy } from "./offline/useOfflineCopy";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

export const BOOKMARKS = [ACCOUNT, "bookmarks"];
const SAVED_IDS = [...BOOKMARKS, "ids"];

const keptList = ({ saved }) => ({ items: saved });

export const useSavedRestaurants = () =>
    useOfflineCopy(useAccountPages(paged([...BOOKMARKS, "list"], api.fetchBookmarks)), keptList);

const keptIds = ({ savedIds }) => savedIds;

// Every heart reads these, so one that scrolls into view must not ask again.
export const useSavedIds = () =>
    useOfflineCopy(
        useAccountQuery({
            queryKey: SAVED_IDS,
            queryFn: api.fetchSavedIds,
            refetchOnMount: false,
            retryOnMount: false,
        }),
        keptIds,
    );

// The taps that the server has yet to answer, oldest first, each {id, saved}.
export const usePendingBookmarks = () =>
    useMutationState({
        filters: { mutationKey: BOOKMARKS, status: "pending" },
        select: ({ state }) => state.variables,
    });

export const useSetBookmark = (shownIds, onError) =>
    useMutation({
        mutationKey: BOOKMARKS,
        mutationFn: api.setBookmark,
        // One at a time, so that quick taps reach the server in order.
        scope: { id: "bookmarks" },
        onSuccess: (answer, { id, saved }) => {
            queryClient.setQueryData(SAVED_IDS, (ids = shownIds) => [
                ...(saved ? [id] : []),
                ...ids.filter((other) => other !== id),
            ]);
            syncOfflineCopy();
        },
        onError,
        meta: { refreshes: [BOOKMARKS] },
    });
