import { useQuery } from "@tanstack/react-query";
import { fetchDays, fetchSlots } from "../api/slots";

export const SLOTS = ["slots"];

// `date` is a dining day, or "today".
export const useSlots = (restaurantId, date, options) =>
    useQuery({
        queryKey: [...SLOTS, restaurantId, date],
        queryFn: () => fetchSlots(restaurantId, date),
        ...options,
    });

export const useDays = (restaurantId, options) =>
    useQuery({
        queryKey: [...SLOTS, restaurantId, "days"],
        queryFn: () => fetchDays(restaurantId),
        ...options,
    });
