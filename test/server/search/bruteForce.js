// Search as the domain's rules read, one restaurant at a time, from the ordinary tables.
import { whyNotBookable } from "@soraseki/domain/bookable.js";
import { bandsWithin, BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { isCouponValidOn } from "@soraseki/domain/coupons.js";
import { haversineMeters } from "@soraseki/domain/geo.js";
import { isOpenAt } from "@soraseki/domain/hours.js";
import { genresMeantBy, keywordsOf, searchableText } from "@soraseki/domain/searchText.js";
import {
    diningDayOf,
    diningDaysFor,
    diningDaySpan,
    diningInstant,
    HOUR,
    japanDate,
} from "@soraseki/domain/time.js";

const BELONGINGS = ["openingHours", "closedDates", "courses", "coupons", "slots"];

export const readLiveRestaurants = (db) => {
    const reads = BELONGINGS.map((table) =>
        db.prepare(`SELECT * FROM ${table} WHERE restaurantId = ?`),
    );
    const rows = db.prepare("SELECT * FROM restaurants WHERE status = 'live'").all();
    return rows.map((row) => {
        const [hours, closed, courses, coupons, slots] = reads.map((read) => read.all(row.id));
        const station = JSON.parse(row.nearestStation);
        const text = searchableText([
            ...[row.name, row.nameKana, row.nameLatin, row.address],
            ...(station ? [`${station.name}駅`, station.nameLatin] : []),
            ...courses.map(({ name }) => name),
        ]);
        const names = searchableText([row.name, row.nameKana, row.nameLatin, station?.nameLatin]);
        const closedDates = closed.map(({ date }) => date);
        return {
            ...row,
            genres: JSON.parse(row.genres),
            text,
            names,
            hours,
            closedDates,
            coupons,
            slots,
        };
    });
};

const withoutGaps = (text) => text.replace(/[ '.-]/g, "");

const holdsWord = ({ text, names }, word) => {
    if (text.includes(word)) return true;
    if (!/[a-z]/.test(word)) return false;
    const beginsWordAt = ({ index }) =>
        withoutGaps(names.slice(index)).startsWith(withoutGaps(word));
    return text.includes(withoutGaps(word)) || [...names.matchAll(/^.|\b\w/gm)].some(beginsWordAt);
};

const offeredSlots = (restaurant, { date, time, party = 1 }, now) =>
    diningDaysFor(date, now)
        .flatMap((day) => {
            const gap = ({ start }) => (time ? Math.abs(start - diningInstant(day, time)) : 0);
            return restaurant.slots
                .filter((slot) => diningDayOf(slot.start) === day && gap(slot) <= HOUR)
                .filter((slot) => !whyNotBookable({ restaurant, slot, partySize: party, now }))
                .sort((a, b) => gap(a) - gap(b) || a.start - b.start);
        })
        .slice(0, 3)
        .sort((a, b) => a.start - b.start);

// A restaurant is open during a span if it is open as the span begins, or opens within it.
const suitsByHours = (restaurant, { date, time }, now) =>
    diningDaysFor(date, now).some((day) => {
        const wanted = time ? diningInstant(day, time) : diningDaySpan(day).from;
        if (time && now > wanted + HOUR) return false;
        const openings = time ? [] : restaurant.hours.map(({ opens }) => diningInstant(day, opens));
        return [Math.max(wanted, now), ...openings].some(
            (moment) =>
                moment >= now && diningDayOf(moment) === day && isOpenAt(restaurant, moment),
        );
    });

export const isInside = ({ north, south, east, west }, { lat, lng }) =>
    south <= lat &&
    lat <= north &&
    (west <= east ? west <= lng && lng <= east : west <= lng || lng <= east);

export const bruteForce = (restaurants, query, now) => {
    const { date, sort } = query;
    const words = keywordsOf(query.q ?? "").map((word) => [word, genresMeantBy(word)]);
    const metersTo = (restaurant) => ("lat" in query ? haversineMeters(query, restaurant) : null);

    const matches = (restaurant) => {
        const hasAny = (genres) => genres.some((genre) => restaurant.genres.includes(genre));
        const suitsVisit = () =>
            restaurant.onlineBooking
                ? offeredSlots(restaurant, query, now).length > 0
                : suitsByHours(restaurant, query, now);
        return (
            (!("radius" in query) || metersTo(restaurant) <= query.radius * 1000) &&
            (!("north" in query) || isInside(query, restaurant)) &&
            (!query.genres || hasAny(query.genres)) &&
            (!query.budget || bandsWithin(query.budget).includes(restaurant.budgetBand)) &&
            (!query.onlineBooking || restaurant.onlineBooking) &&
            (!query.instant || restaurant.instantBooking) &&
            (!query.trending || restaurant.trending) &&
            words.every(([word, genres]) => holdsWord(restaurant, word) || hasAny(genres)) &&
            (!query.openNow || isOpenAt(restaurant, now, query.tz)) &&
            (!date || suitsVisit())
        );
    };

    const bandOf = ({ budgetBand }) => (sort === "budget" ? BUDGET_BANDS.indexOf(budgetBand) : 0);
    const inOrder = (a, b) =>
        bandOf(a) - bandOf(b) ||
        ("lat" in query && sort !== "newest"
            ? metersTo(a) - metersTo(b) || a.id - b.id
            : b.publishedAt - a.publishedAt || b.id - a.id);

    const couponDate = date && date !== "today" ? date : japanDate(now);
    return restaurants
        .filter(matches)
        .sort(inOrder)
        .map((restaurant) => ({
            id: String(restaurant.id),
            lat: restaurant.lat,
            lng: restaurant.lng,
            distanceMeters: "lat" in query ? Math.round(metersTo(restaurant)) : null,
            hasCoupon: restaurant.coupons.some(
                (coupon) => !coupon.hidden && isCouponValidOn(coupon, couponDate),
            ),
            openNow: isOpenAt(restaurant, now, query.tz),
            nextSlots: (date ? offeredSlots(restaurant, query, now) : []).map(({ id, start }) => ({
                id: String(id),
                start: new Date(start).toISOString(),
            })),
        }));
};
