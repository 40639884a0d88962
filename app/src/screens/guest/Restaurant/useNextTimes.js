import { bookableWindow } from "@soraseki/domain/bookable.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useEffect } from "react";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useDays, useSlots } from "../../../queries/slots";
import { useNow } from "../../../stores/clock";
import { useFilters } from "../../../stores/filters";

const TIMES_SHOWN = 3;

// The first times with room for the remembered party, from the day that was searched for.
export const useNextTimes = (restaurantId) => {
    const { party, date: searched } = useFilters();
    const firstDay = searched && searched !== "today" ? searched : "";
    const now = useNow();
    const days = useDays(restaurantId);
    const date = days.data?.items.find(
        (day) => day.date >= firstDay && day.largestParty >= party,
    )?.date;
    const slots = useSlots(restaurantId, date, { enabled: Boolean(date) });
    useRefreshOnReturn(days);
    useRefreshOnReturn(slots);

    const isFree = ({ start, seatsLeft }) =>
        seatsLeft >= party && Date.parse(start) >= bookableWindow(now).earliest;
    const onSale = date ? slots.data?.items : days.data && [];
    const free = onSale?.filter(isFree).slice(0, TIMES_SHOWN);

    // When the day's last time slips by on an open page, the next day takes over.
    const hasRunOut = Boolean(date) && free?.length === 0;
    const { refetch: refetchDays } = days;
    useEffect(() => {
        if (hasRunOut) refetchDays();
    }, [hasRunOut, refetchDays]);

    const failed = [days, slots].find(({ error }) => error);
    return {
        party,
        date,
        isToday: date <= japanDate(now),
        slots: free,
        error: failed?.error,
        retry: failed?.refetch,
    };
};
