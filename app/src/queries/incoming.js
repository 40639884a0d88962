import { LIMITS } from "@soraseki/domain/limits.js";
import { useMutation } from "@tanstack/react-query";
import * as api from "../api/incoming";
import { paged, REFRESH_PER_PAGE } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

const LISTS = [ACCOUNT, "incoming"];

// An answered card stays for a moment, or a double tap would answer the one that takes its place.
const LINGER = 900;

const useIncoming = (restaurantId, list, { date, firstPage = LIMITS.page, isInView }) =>
    useAccountPages({
        ...paged([...LISTS, restaurantId, list, date], ({ cursor, signal }) =>
            api.fetchIncoming(restaurantId, list, {
                date,
                cursor,
                signal,
                limit: cursor ? LIMITS.page : firstPage,
            }),
        ),
        enabled: isInView,
        refetchInterval: ({ state }) => REFRESH_PER_PAGE * (state.data?.pages.length ?? 1),
    });

// These two start short, so that the day's sheet below them stays within reach.
export const useRequests = (restaurantId, isInView) =>
    useIncoming(restaurantId, "requests", { firstPage: 10, isInView });

export const useUnmarked = (restaurantId, isInView) =>
    useIncoming(restaurantId, "unmarked", { firstPage: 2, isInView });

export const useDaySheet = (restaurantId, date, isInView) =>
    useIncoming(restaurantId, "bookings", { date, isInView });

const keyOf = (id) => [ACCOUNT, "guestBooking", id];

export const useGuestBooking = (id) =>
    useAccountQuery({
        queryKey: keyOf(id),
        queryFn: () => api.fetchGuestBooking(id),
        refetchInterval: REFRESH_PER_PAGE,
    });

const showInPlace = (changed) => {
    const withChange = (page) => ({
        ...page,
        items: page.items.map((booking) => (booking.id === changed.id ? changed : booking)),
    });
    queryClient.setQueryData(keyOf(changed.id), changed);
    queryClient.setQueriesData(
        { queryKey: LISTS },
        (list) => list && { ...list, pages: list.pages.map(withChange) },
    );
};

export const useChangeGuestBooking = () =>
    useMutation({
        mutationFn: api.changeGuestBooking,
        onSuccess: showInPlace,
        onSettled: () => void setTimeout(() => queryClient.invalidateQueries(), LINGER),
        meta: { refreshes: [] },
    });
