import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import * as api from "../api/bookings";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

export const BOOKINGS = [ACCOUNT, "bookings"];

const keyOf = (id) => [...BOOKINGS, "one", id];

const remember = (booking) => queryClient.setQueryData(keyOf(booking.id), booking);

// `when` is "upcoming" or "past". Each booking listed can then be opened with no connection.
export const useBookings = (when) =>
    useAccountPages(
        paged([...BOOKINGS, when], async (request) => {
            const page = await api.fetchBookings({ when, ...request });
            page.items.forEach(remember);
            return page;
        }),
    );

export const useBooking = (id) =>
    useAccountQuery({ queryKey: keyOf(id), queryFn: () => api.fetchBooking(id) });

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
