import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import * as api from "../api/bookings";
import { keptBooking, keptBookings } from "./offline/bookings";
import { useOfflineCopy } from "./offline/useOfflineCopy";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

export const BOOKINGS = [ACCOUNT, "bookings"];

const keyOf = (id) => [...BOOKINGS, "one", id];

const remember = (booking) => queryClient.setQueryData(keyOf(booking.id), booking);

// `when` is "upcoming" or "past". Each booking listed can then be opened with no connection.
export const useBookings = (when) =>
    useOfflineCopy(
        useAccountPages(
            paged([...BOOKINGS, when], async (request) => {
                const page = await api.fetchBookings({ when, ...request });
                page.items.forEach(remember);
                return page;
            }),
        ),
        keptBookings,
        when,
    );

export const useBooking = (id) =>
    useOfflineCopy(
        useAccountQuery({ queryKey: keyOf(id), queryFn: () => api.fetchBooking(id) }),
        keptBooking,
        id,
    );

// Each distinct draft keeps one idempotency key, so sending it again cannot book twice.
export const useBook = () => {
    const keys = useRef({});
    return useMutation({
        mutationFn: (draft) =>
            api.createBooking(draft, (keys.current[JSON.stringify(draft)] ??= randomUUID())),
        onSuccess: remember,
    });
};

export const useCancelBooking = () =>
    useMutation({ mutationFn: api.cancelBooking, onSuccess: remember });
