import { hash } from "node:crypto";
import { bookingAt, isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { japanDate } from "@soraseki/domain/time.js";
import { z } from "zod";
import { id } from "../../http/wire.js";
import { bookingResponse } from "../bookings/responses.js";
import { findBooking } from "../bookings/sql.js";
import { couponsOf, detailsOf, earliestClosedDate, reportsOf } from "../restaurants/actions.js";
import {
    detailsResponse,
    restaurantPageResponse,
    restaurantWithCouponsResponse,
} from "../restaurants/responses.js";
import { findRestaurant } from "../restaurants/sql.js";
import { bookingStates, pageVersions } from "./sql.js";

// More bookings than this could never fit on the phone.
const MOST_BOOKINGS = 12_000;

const SCHEMAS = {
    booking: bookingResponse.omit({ restaurant: true }),
    restaurant: restaurantWithCouponsResponse,
    details: detailsResponse.extend({ id }),
    reports: restaurantPageResponse.pick({ id: true, reports: true }),
};

export const RECORD_KINDS = Object.keys(SCHEMAS);

// A release that changes the shape of a record thereby changes every version.
const FORMAT = hash(
    "sha1",
    JSON.stringify(z.toJSONSchema(z.object(SCHEMAS), { io: "input", unrepresentable: "any" })),
);

const record = (kind, id, state, read) => ({
    version: `${FORMAT} ${kind} ${id} ${state}`,
    build: () => ({ kind, data: SCHEMAS[kind].encode(read()) }),
});

// All that a diner may want with no network, most needed first. Each has a `version`, which is
// cheap and changes when the content does, and can `build` that content.
export function* recordsInOrder({ db, clock }, user, bookmarks) {
    const now = clock.now();
    const dates = { today: japanDate(now), since: earliestClosedDate(now) };
    const bookings = bookingStates(db, user.id, MOST_BOOKINGS);
    const upcoming = bookings.filter((booking) => isUpcoming(booking, now));
    const past = bookings.filter((booking) => !isUpcoming(booking, now));
    const known = new Set();
    const pages = [];

    function* restaurantOf({ restaurantId: id }) {
        if (known.has(id)) return;
        known.add(id);
        const page = pageVersions(db, { id, ...dates });
        const isVisible =
            page.status === "live" || upcoming.some((held) => held.restaurantId === id);
        if (isVisible) pages.push(page);
        yield record("restaurant", id, `${page.restaurant} ${isVisible}`, () => ({
            ...findRestaurant(db, id),
            coupons: isVisible ? couponsOf(db, id, now) : [],
        }));
    }

    // Nothing in a booking changes unless its status does, and no status comes twice.
    function* visit(booking) {
        const { id, reference, status } = bookingAt(booking, now);
        yield* restaurantOf(booking);
        yield record("booking", id, reference + status, () => bookingAt(findBooking(db, id), now));
    }

    for (const booking of upcoming) yield* visit(booking);
    for (const bookmark of bookmarks) yield* restaurantOf(bookmark);
    for (const booking of past) yield* visit(booking);
    for (const { id, details } of pages) {
        yield record("details", id, details, () => ({ id, ...detailsOf(db, id, now) }));
    }
    for (const { id, reports } of pages.filter(({ hasReports }) => hasReports)) {
        yield record("reports", id, reports, () => ({ id, reports: reportsOf(db, id).items }));
    }
}
