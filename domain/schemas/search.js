import { z } from "zod";
import { BUDGET_BANDS } from "../budget.js";
import { GENRE_SLUGS } from "../genres.js";
import { LIMITS } from "../limits.js";
import { SORTS, WIDEST_RADIUS } from "../search.js";
import { compactAscii } from "../text.js";
import { wallClock } from "../time.js";
import {
    dateOrToday,
    decimal,
    line,
    oneOf,
    partySize,
    position,
    readWith,
    spelledAs,
    timeOfDay,
} from "./fields.js";
import { saying } from "./issues.js";

const commaList = (readItem, complaint) =>
    readWith((typed) => {
        const items = compactAscii(typed).split(/[,、]/).filter(Boolean).map(readItem);
        return items.includes(undefined) ? undefined : [...new Set(items)];
    }, complaint);

const toggle = oneOf(["true", "false", "1", "0"]).pipe(z.stringbool());

const genres = commaList(
    (typed) => spelledAs(GENRE_SLUGS, typed),
    saying(
        "Unknown genre. Use slugs from GET /genres, with commas between them",
        "不明なジャンルです。GET /genresのslugをカンマ区切りで指定してください",
    ),
);

const ids = commaList(
    (typed) => (/^\d{1,15}$/.test(typed) ? Number(typed) : undefined),
    saying(
        "Use restaurant ids, with commas between them",
        "店舗IDをカンマ区切りで指定してください",
    ),
).pipe(z.array(z.number()).max(LIMITS.page));

const readZone = (typed) => {
    try {
        wallClock(0, typed.trim());
        return typed.trim();
    } catch {
        return undefined;
    }
};

const timeZone = readWith(
    readZone,
    saying(
        "Enter an IANA time zone, such as Asia/Tokyo",
        "IANAのタイムゾーン名を指定してください（例: Asia/Tokyo）",
    ),
);

export const searchSort = oneOf(SORTS);

export const viewpointSchema = z.object({ ...position, tz: timeZone }).partial();

// With `west` greater than `east`, the area crosses the date line.
export const boundsSchema = z.object({
    north: position.lat,
    south: position.lat,
    east: position.lng,
    west: position.lng,
});

export const searchFiltersSchema = viewpointSchema
    .extend({
        ...boundsSchema.shape,
        radius: decimal(0, WIDEST_RADIUS),
        q: line({ min: 0, max: LIMITS.keywords }),
        genres,
        budget: oneOf(BUDGET_BANDS),
        date: dateOrToday,
        time: timeOfDay,
        party: partySize,
        onlineBooking: toggle,
        instant: toggle,
        openNow: toggle,
        trending: toggle,
        ids,
    })
    .partial();

// The filter form's other values are picked from lists.
export const filterFormSchema = searchFiltersSchema.pick({ q: true, party: true }).loose();
