import { bookableWindow } from "@soraseki/domain/bookable.js";
import { nearestThatFit } from "@soraseki/domain/seatings.js";
import { diningInstant, japanDate } from "@soraseki/domain/time.js";
import { useEffect } from "react";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useDays, useSlots } from "../../../queries/slots";
import { useNow } from "../../../stores/clock";
import { useSearchedVisit } from "./useSearchedVisit";

const TIMES_SHOWN = 3;

// Times with room for the remembered party, from the day and around the time searched for.
export const useNextTimes = (restaurantId) => {
    const { party, time, date: firstDay = "" } = useSearchedVisit();
    const now = useNow();
    const days = useDays(restaurantId);
    const date = days.data?.items.find(
        (day) => day.date >= firstDay && day.largestParty >= party,
    )?.date;
    const slots = useSlots(restaurantId, date, { enabled: Boolean(date) });
    useRefreshOnReturn(days);
    useRefreshOnReturn(slots);

    const isInTime = ({ start }) => Date.parse(start) >= bookableWindow(now).earliest;
    const start = new Date(date && time ? diningInstant(date, time) : now).toISOString();
    const onSale = date ? slots.data?.items : days.data && [];
    const free =
        onSale && nearestThatFit(onSale.filter(isInTime), { start, partySize: party }, TIMES_SHOWN);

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
