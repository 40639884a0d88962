import { useMutation } from "@tanstack/react-query";
import * as api from "../api/bookings";
import { keptBooking, keptBookings } from "./offline/bookings";
import { useOfflineCopy } from "./offline/useOfflineCopy";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";
import { useOnceMutation } from "./useOnceMutation";

const BOOKINGS = [ACCOUNT, "bookings"];

const keyOf = (id) => [...BOOKINGS, "one", id];

const remember = (booking) => queryClient.setQueryData(keyOf(booking.id), booking);

// `when` is "upcoming" or "past". Each booking listed then opens without a wait.
export const useBookings = (when, options) =>
    useOfflineCopy(
        useAccountPages({
            ...paged([...BOOKINGS, when], async (request) => {
                const page = await api.fetchBookings({ when, ...request });
                page.items.forEach(remember);
                return page;
            }),
            ...options,
        }),
        keptBookings,
        when,
    );

export const useBooking = (id) =>
    useOfflineCopy(
        useAccountQuery({ queryKey: keyOf(id), queryFn: () => api.fetchBooking(id) }),
        keptBooking,
        id,
    );

export const useBook = () => useOnceMutation(api.createBooking, { onSuccess: remember });

export const useCancelBooking = () =>
    useMutation({ mutationFn: api.cancelBooking, onSuccess: remember });
