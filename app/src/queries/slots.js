import { useQuery } from "@tanstack/react-query";
import { fetchSlots } from "../api/slots";

export const SLOTS = ["slots"];

// `date` is a dining day, or "today".
export const useSlots = (restaurantId, date, options) =>
    useQuery({
        queryKey: [...SLOTS, restaurantId, date],
        queryFn: () => fetchSlots(restaurantId, date),
        ...options,
    });
