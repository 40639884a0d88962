// Arranges a restaurant's days and slots, as the API sends them, for a diner who is choosing.

// The `count` slots nearest to `start` that have room for the party, in order of time.
export const nearestThatFit = (slots, { start, partySize }, count) => {
    const offset = (slot) => Date.parse(slot.start) - Date.parse(start);
    return slots
        .filter(({ seatsLeft }) => seatsLeft >= partySize)
        .sort((one, other) => Math.abs(offset(one)) - Math.abs(offset(other)))
        .slice(0, count)
        .sort((one, other) => offset(one) - offset(other));
};

// Each day from `today` on, with its status for this party. Today takes in what is left of last night.
export const daysForParty = (days, today, partySize) => {
    const fits = ({ largestParty }) => largestParty >= partySize;
    const fitsLastNight = days.some((day) => day.date < today && fits(day));
    const statusOf = (day) => {
        if (fits(day) || (day.date === today && fitsLastNight)) return "open";
        return day.status === "open" ? "full" : day.status;
    };
    return days
        .filter(({ date }) => date >= today)
        .map((day) => ({ ...day, status: statusOf(day) }));
};
