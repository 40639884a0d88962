import { useMutation } from "@tanstack/react-query";
import * as api from "../api/bookings";
import { NOTIFICATIONS } from "./notifications";
import { keptBooking, keptBookings } from "./offline/bookings";
import { useOfflineCopy } from "./offline/useOfflineCopy";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { RESTAURANT } from "./restaurants";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";
import { SLOTS } from "./slots";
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

// A refusal may mean that the restaurant has changed its courses or coupons.
const meta = { refreshes: [BOOKINGS, NOTIFICATIONS, RESTAURANT, SLOTS] };

export const useBook = () => useOnceMutation(api.createBooking, { onSuccess: remember, meta });

export const useCancelBooking = () =>
    useMutation({ mutationFn: api.cancelBooking, onSuccess: remember, meta });
