import { LIMITS } from "./limits.js";
import { openingsOf } from "./slotHours.js";
import { sittingsClash } from "./slotPattern.js";
import { DAY, diningDayOf, diningInstant, HOUR, japanTime, MINUTE, weekdayOf } from "./time.js";

const INTERVAL = 30 * MINUTE;
const DINNER_BEGINS = "17:00";
const [LUNCH_STAY, DINNER_STAY] = [HOUR, 2 * HOUR];

// For a restaurant that has not entered its own yet.
const USUAL_HOURS = Array.from({ length: 7 }, (_, weekday) => [
    { weekday, opens: "11:30", closes: "14:00" },
    { weekday, opens: "18:00", closes: "23:00" },
]).flat();

const sittingOf = (first, latest, stay) => {
    const turns = Math.max(0, Math.floor((latest - first) / INTERVAL));
    return {
        weekday: weekdayOf(diningDayOf(first)),
        firstSeating: japanTime(first),
        lastSeating: japanTime(first + turns * INTERVAL),
        stayMinutes: stay / MINUTE,
        intervalMinutes: INTERVAL / MINUTE,
    };
};

// The last guests get their whole stay before closing. A period that runs from lunch through
// dinner becomes two sittings.
const sittingsDuring = ({ opens, length }) => {
    const closes = opens + length;
    if (length === DAY) return [sittingOf(opens, closes - INTERVAL, DINNER_STAY)];

    const dinner = diningInstant(diningDayOf(opens), DINNER_BEGINS);
    const lunchUntil = (end) => sittingOf(opens, end - LUNCH_STAY, LUNCH_STAY);
    const dinnerFrom = (first) => sittingOf(first, closes - DINNER_STAY, DINNER_STAY);
    if (opens > dinner - 2 * LUNCH_STAY) return [dinnerFrom(opens)];
    if (closes < dinner + DINNER_STAY) return [lunchUntil(closes)];
    return [lunchUntil(dinner), dinnerFrom(dinner)];
};

const fitsBeside = (sittings) => (sitting) =>
    !sittings.some((other) => sittingsClash(other, sitting));

// Days with the same times share a sitting.
const sittingsFor = (hours) => {
    const byTimes = new Map();
    for (const { weekday, ...times } of openingsOf(hours).flatMap(sittingsDuring)) {
        const key = JSON.stringify(times);
        const weekdays = [...new Set(byTimes.get(key)?.weekdays).add(weekday)].sort();
        byTimes.set(key, { weekdays, ...times });
    }

    const sittings = [];
    for (const key of [...byTimes.keys()].sort()) {
        if (fitsBeside(sittings)(byTimes.get(key))) sittings.push(byTimes.get(key));
    }
    return sittings.slice(0, LIMITS.sittings);
};

export const suggestPattern = (hours, { roomSeats }) => ({
    roomSeats,
    sittings: sittingsFor(hours.length > 0 ? hours : USUAL_HOURS),
});

// One more sitting, clear of those that a pattern has if any suggestion is.
export const suggestSitting = (hours, sittings) => {
    const candidates = [hours, USUAL_HOURS].flatMap(sittingsFor);
    return candidates.find(fitsBeside(sittings)) ?? { ...candidates[0], weekdays: [] };
};
