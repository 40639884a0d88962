// What a manager weighs when choosing a sitting's stay and interval.
import { largestParty, planWeek } from "./slotPattern.js";

const ascending = (minutes) => [...new Set(minutes)].sort((a, b) => a - b);

export const stayChoices = (chosen) => ascending([30, 60, 90, 120, 150, 180, chosen]);

// An interval as long as the stay gives each slot the whole room, so longer ones gain nothing.
export const intervalChoices = (stayMinutes, chosen = stayMinutes) =>
    ascending([...[15, 30, 60].filter((minutes) => minutes < stayMinutes), stayMinutes, chosen]);

// One sitting's slots in the planned week; those of each weekday are in order.
export const planSitting = (pattern, index) =>
    planWeek(pattern).filter(({ sittingIndex }) => sittingIndex === index);

export const largestPartyAt = (intervalMinutes, pattern, index) => {
    const sittings = pattern.sittings.map((sitting, place) =>
        place === index ? { ...sitting, intervalMinutes } : sitting,
    );
    const seats = planSitting({ ...pattern, sittings }, index).map((slot) => slot.seats);
    return largestParty(Math.max(0, ...seats));
};

const USUAL_LARGE_PARTY = 6;

// The shortest interval, of half an hour or more, whose share of the room still seats a family.
export const suggestInterval = ({ roomSeats, stayMinutes }) =>
    intervalChoices(stayMinutes).find(
        (minutes) =>
            minutes >= 30 && roomSeats / Math.ceil(stayMinutes / minutes) >= USUAL_LARGE_PARTY,
    ) ?? stayMinutes;
