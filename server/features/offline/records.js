import { bookingAt, isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { id } from "../../http/wire.js";
import { bookingResponse } from "../bookings/responses.js";
import { pageOfBookings } from "../bookings/sql.js";
import { couponsOf, detailsOf, reportsOf } from "../restaurants/actions.js";
import {
    detailsResponse,
    restaurantPageResponse,
    restaurantWithCouponsResponse,
} from "../restaurants/responses.js";
import { findRestaurant } from "../restaurants/sql.js";

// More bookings than this could never fit on the phone.
const MOST_BOOKINGS = 12_000;

const SCHEMAS = {
    booking: bookingResponse.omit({ restaurant: true }),
    restaurant: restaurantWithCouponsResponse,
    details: detailsResponse.extend({ id }),
    reports: restaurantPageResponse.pick({ id: true, reports: true }),
};

export const RECORD_KINDS = Object.keys(SCHEMAS);

const record = (kind, row) => ({ kind, data: SCHEMAS[kind].encode(row) });

// All that a diner may want with no network, built one record at a time, most needed first.
export function* recordsInOrder({ db, clock }, user, bookmarks) {
    const now = clock.now();
    const bookings = pageOfBookings
        .all(db, { userId: user.id, start: Infinity, id: 0, limit: MOST_BOOKINGS })
        .map((booking) => bookingAt(booking, now));
    const upcoming = bookings.filter((booking) => isUpcoming(booking, now));
    const past = bookings.filter((booking) => !isUpcoming(booking, now));
    const known = new Set();
    const withPage = [];

    function* restaurantOf({ restaurantId: id }) {
        if (known.has(id)) return;
        known.add(id);
        const restaurant = findRestaurant(db, id);
        const isVisible =
            restaurant.status === "live" || upcoming.some((held) => held.restaurantId === id);
        if (isVisible) withPage.push(id);
        const coupons = isVisible ? couponsOf(db, id, now) : [];
        yield record("restaurant", { ...restaurant, coupons });
    }

    function* visit(booking) {
        yield* restaurantOf(booking);
        yield record("booking", booking);
    }

    for (const booking of upcoming) yield* visit(booking);
    for (const bookmark of bookmarks) yield* restaurantOf(bookmark);
    for (const booking of past) yield* visit(booking);
    for (const id of withPage) yield record("details", { id, ...detailsOf(db, id, now) });
    for (const id of withPage) {
        const reports = reportsOf(db, id).items;
        if (reports.length > 0) yield record("reports", { id, reports });
    }
}
