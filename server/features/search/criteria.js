import { bandsWithin } from "@soraseki/domain/budget.js";
import { phoneWindows, slotWindows } from "@soraseki/domain/search.js";
import { genresMeantBy, keywordsOf } from "@soraseki/domain/searchText.js";
import { japanDate, wallClock } from "@soraseki/domain/time.js";
import { asRunOn } from "./runOns.js";
import { bandOf } from "./traits.js";

// What a query asks for at this moment, in the terms that the SQL is built from.
export const criteriaOf = (query, now) => {
    const { lat, lng, radius, north, south, east, west, date, onlineBooking, instant } = query;
    const origin = lat === undefined ? undefined : { lat, lng };
    return {
        origin,
        meters: origin && radius !== undefined ? radius * 1000 : undefined,
        bounds: north === undefined ? undefined : { north, south, east, west },
        ids: query.ids,
        words: keywordsOf(query.q ?? "").map((text) => ({
            text,
            runOn: asRunOn(text),
            genres: genresMeantBy(text),
            column: "text",
        })),
        genres: query.genres ?? [],
        bands: query.budget && bandsWithin(query.budget).map(bandOf),
        onlineBooking,
        instant,
        trending: query.trending,
        openNow: query.openNow,
        localTime: wallClock(now, query.tz),
        visitDate: date && date !== "today" ? date : japanDate(now),
        visit: date && {
            party: query.party ?? 1,
            slotWindows: slotWindows(query, now),
            phoneWindows: onlineBooking || instant ? [] : phoneWindows(query, now),
        },
    };
};
