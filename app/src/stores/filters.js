import { TOKYO_STATION_POINT } from "@soraseki/domain/japan.js";
import { RADIUS_CHOICES, WHOLE_WORLD } from "@soraseki/domain/search.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useMemo } from "react";
import { currentTime, useNow } from "./clock";
import { createPersisted } from "./persisted";

const TOKYO_STATION = {
    id: "station-1130101",
    kind: "station",
    name: "東京",
    nameLatin: "Tokyo",
    prefecture: "東京都",
    prefectureLatin: "Tokyo",
    ...TOKYO_STATION_POINT,
};

// What a new search starts from. The place, the radius and the party size carry over.
const NO_FILTERS = {
    q: "",
    // Overrides the radius for one search: kilometres, or "anywhere".
    reach: null,
    genres: [],
    budget: null,
    date: null,
    time: null,
    onlineBooking: false,
    instant: false,
    openNow: false,
    trending: false,
    sort: "distance",
};

export const DEFAULT_FILTERS = { ...NO_FILTERS, radius: 1, party: 2 };

export const BOOK_NOW = { instant: true, date: "today" };

export const isBookNow = ({ instant, date }) => instant && date === "today";

// `area` is the last chosen station or area. `spot` is a point that stands in for it, the diner's
// position or a dropped pin, and is out of date by the next start.
const useStore = createPersisted(
    "filters",
    { filters: DEFAULT_FILTERS, area: TOKYO_STATION, spot: null, followsDiner: true },
    { partialize: ({ filters, area, followsDiner }) => ({ filters, area, followsDiner }) },
);

// A remembered date becomes "today" when it comes, and is dropped once it has gone.
const asOf = (filters, today) => {
    if (!filters.date || filters.date === "today" || filters.date > today) return filters;
    return {
        ...filters,
        ...(filters.date === today ? { date: "today" } : { date: null, time: null }),
    };
};

export const useFilters = () => {
    const filters = useStore((state) => state.filters);
    const today = useNow(japanDate);
    return useMemo(() => asOf(filters, today), [filters, today]);
};

export const changeFilters = (changes) =>
    useStore.setState(({ filters }) => ({
        filters: { ...asOf(filters, japanDate(currentTime())), ...changes },
    }));

export const startSearch = (filters) => changeFilters({ ...NO_FILTERS, ...filters });

// Where searches are made from: an area, or { kind: "here" | "pin", lat, lng }.
export const usePlace = () => useStore(({ spot, area }) => spot ?? area);

export const useLastArea = () => useStore(({ area }) => area);

export const currentSpot = () => useStore.getState().spot;

// True until the diner picks a place of their own, and again after "Near me".
export const followsDiner = () => useStore.getState().followsDiner;

// A copy, so that choosing the same area again brings a panned map back to it.
export const chooseArea = (area) =>
    useStore.setState({ area: { ...area }, spot: null, followsDiner: false });

export const chooseSpot = (kind, { lat, lng }) =>
    useStore.setState({ spot: { kind, lat, lng }, followsDiner: kind === "here" });

// The changes that search this far: a number of kilometres, or "anywhere".
export const reaching = (distance) =>
    RADIUS_CHOICES.includes(distance) ? { radius: distance, reach: null } : { reach: distance };

export const reachOf = ({ reach, radius }) => reach ?? radius;

// The API's query. A map's `bounds` take the place of the radius.
export const queryOf = ({ radius, reach, genres, ...filters }, { lat, lng, tz }, bounds) => {
    const distance = reachOf({ radius, reach });
    const extent = bounds ?? (distance === "anywhere" ? WHOLE_WORLD : { radius: distance });
    const inForce = Object.entries({ ...filters, genres: genres.join() }).filter(([, set]) => set);
    return { ...Object.fromEntries(inForce), ...extent, lat, lng, tz };
};

// A change to the API's query, in which null removes a parameter, as a change to the filters.
export const filterChangesOf = (change) => {
    const named = Object.keys(NO_FILTERS).filter((name) => name in change);
    const distance = "lat" in change ? "anywhere" : change.radius;
    return {
        ...Object.fromEntries(named.map((name) => [name, change[name] ?? NO_FILTERS[name]])),
        ...(distance && reaching(distance)),
    };
};
