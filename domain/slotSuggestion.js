import { LIMITS } from "./limits.js";
import { openingsOf } from "./slotHours.js";
import { sittingsClash } from "./slotPattern.js";
import { DAY, diningDayOf, diningInstant, HOUR, japanTime, MINUTE, weekdayOf } from "./time.js";

const INTERVAL = 30 * MINUTE;
const DINNER_BEGINS = "17:00";
const [LUNCH_STAY, DINNER_STAY] = [HOUR, 2 * HOUR];

export const USUAL_DINNER = {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    firstSeating: "18:00",
    lastSeating: "21:00",
    stayMinutes: DINNER_STAY / MINUTE,
    intervalMinutes: INTERVAL / MINUTE,
};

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

// Days with the same times share a sitting.
export const suggestPattern = (hours, { roomSeats }) => {
    const byTimes = new Map();
    for (const { weekday, ...times } of openingsOf(hours).flatMap(sittingsDuring)) {
        const key = JSON.stringify(times);
        const weekdays = [...(byTimes.get(key)?.weekdays ?? []), weekday].sort();
        byTimes.set(key, { weekdays, ...times });
    }

    const sittings = [];
    for (const key of [...byTimes.keys()].sort()) {
        const sitting = byTimes.get(key);
        if (!sittings.some((earlier) => sittingsClash(earlier, sitting))) sittings.push(sitting);
    }
    return {
        roomSeats,
        sittings: sittings.length > 0 ? sittings.slice(0, LIMITS.sittings) : [USUAL_DINNER],
    };
};
