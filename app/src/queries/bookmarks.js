import { useMutation, useMutationState } from "@tanstack/react-query";
import * as api from "../api/bookmarks";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountQuery } from "./session";

const BOOKMARKS = [ACCOUNT, "bookmarks"];
const SAVED_IDS = [...BOOKMARKS, "ids"];

// Every heart reads these, so one that scrolls into view must not ask again.
export const useSavedIds = () =>
    useAccountQuery({
        queryKey: SAVED_IDS,
        queryFn: api.fetchSavedIds,
        refetchOnMount: false,
        retryOnMount: false,
    });

// The taps that the server has yet to answer, oldest first, each {id, saved}.
export const usePendingBookmarks = () =>
    useMutationState({
        filters: { mutationKey: BOOKMARKS, status: "pending" },
        select: ({ state }) => state.variables,
    });

export const useSetBookmark = (onError) =>
    useMutation({
        mutationKey: BOOKMARKS,
        mutationFn: api.setBookmark,
        // One at a time, so that quick taps reach the server in order.
        scope: { id: "bookmarks" },
        onSuccess: (answer, { id, saved }) =>
            queryClient.setQueryData(SAVED_IDS, (ids = []) => [
                ...(saved ? [id] : []),
                ...ids.filter((other) => other !== id),
            ]),
        onError,
        meta: { refreshes: [BOOKMARKS] },
    });
