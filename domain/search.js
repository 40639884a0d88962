import { bookableWindow } from "./bookable.js";
import { diningDaysFor, diningDaySpan, diningInstant, MINUTE } from "./time.js";

// In kilometres.
export const RADIUS_CHOICES = [0.5, 1, 3, 5];
const DEFAULT_RADIUS = 5;
export const WIDEST_RADIUS = 50;

// Bounds lift the default radius, so that the place only gives distances.
export const WHOLE_WORLD = { north: 90, south: -90, east: 180, west: -180 };

// A time alone means today. A point alone means its neighbourhood, unless something else says
// which restaurants are wanted: then it only gives their distances.
export const withDefaults = (query) => {
    const isNearby = "lat" in query && !("north" in query || query.ids || query.trending);
    return {
        ...(query.time && { date: "today" }),
        ...(isNearby && { radius: DEFAULT_RADIUS }),
        ...query,
    };
};

export const SORTS = ["distance", "newest", "budget"];

// With no point to measure from, the newest come first. Within a budget band the same holds.
export const isByDistance = ({ sort, lat }) => sort !== "newest" && lat !== undefined;

// Totals are exact up to here; paging goes on past it.
export const TOTAL_CAP = 1000;

export const TIMES_ON_A_CARD = 3;

const TIME_LEEWAY = 60 * MINUTE;

const overlapOf = (...spans) => ({
    earliest: Math.max(...spans.map(({ earliest }) => earliest)),
    latest: Math.min(...spans.map(({ latest }) => latest)),
});

// What a date and an optional time ask for, within `limits`: one window for each dining day.
// Both ends are inclusive, and `wanted` is the moment that suits the diner best.
const visitWindows = ({ date, time }, now, limits) =>
    diningDaysFor(date, now)
        .map((day) => {
            const { from, until } = diningDaySpan(day);
            const wanted = time ? diningInstant(day, time) : from;
            const leeway = time ? TIME_LEEWAY : Infinity;
            const around = { earliest: wanted - leeway, latest: wanted + leeway };
            const wholeDay = { earliest: from, latest: until - 1 };
            return { day, wanted, ...overlapOf(wholeDay, around, limits) };
        })
        .filter(({ earliest, latest }) => earliest <= latest);

// A restaurant that books online needs a slot that starts in one of these.
export const slotWindows = (visit, now) => visitWindows(visit, now, bookableWindow(now));

// A phone-only restaurant needs to be open during one of these: at the time asked for, or else
// at any moment of what is left of the day.
export const phoneWindows = (visit, now) =>
    visitWindows(visit, now, { earliest: now, latest: Infinity }).map((window) => {
        const arrival = Math.max(window.wanted, window.earliest);
        return { earliest: arrival, latest: visit.time ? arrival : window.latest };
    });
