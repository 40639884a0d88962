import { bookingAt, upcomingAfter } from "@soraseki/domain/bookingStatus.js";
import { inTransaction } from "../../db/statements.js";
import { pageOf } from "../../http/paging.js";
import { found } from "../../http/refusal.js";
import { findRestaurant } from "../restaurants/sql.js";
import * as sql from "./sql.js";
import { attemptChange } from "./statusActions.js";

const forDiner = ({ db, clock }, booking) => ({
    ...bookingAt(booking, clock.now()),
    restaurant: findRestaurant(db, booking.restaurantId),
});

const ownBooking = ({ db }, diner, id) => found(sql.findOwnBooking(db, id, diner.id));

export const showBooking = (context, diner, id) =>
    forDiner(context, ownBooking(context, diner, id));

export const listBookings = (context, diner, { when, limit, cursor }) => {
    const now = context.clock.now();
    const after = upcomingAfter(now);
    const [start, id] = cursor ?? [when === "upcoming" ? after : Infinity, 0];
    const query = { userId: diner.id, now, after, start, id, limit: limit + 1 };
    const rows = sql.pageOfBookings[when](context.db, query).map((row) => forDiner(context, row));
    return pageOf(rows, limit, (row) => [row.start, row.id]);
};

export const cancelOwnBooking = (context, diner, id) =>
    inTransaction(context.db, () =>
        forDiner(context, attemptChange(context, ownBooking(context, diner, id), "dinerCancel")),
    );
