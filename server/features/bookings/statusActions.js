// The only code that changes a booking's status. Call it inside a transaction.
import { bookingAt, outcomeOf, whyNotAllowed } from "@soraseki/domain/bookingStatus.js";
import { timersFor } from "@soraseki/domain/bookingTerms.js";
import { announce } from "../notifications/actions.js";
import { findRestaurant } from "../restaurants/sql.js";
import { closedThen, noSeatsToConfirm, NOT_ALLOWED, NOT_BOOKABLE } from "./refusals.js";
import * as sql from "./sql.js";

// Stopping a slot's sales keeps new diners out, but leaves the manager free to answer those
// who had already asked.
const checkConfirmable = (db, booking) => {
    const slot = sql.findSlot(db, booking.slotId);
    if (findRestaurant(db, booking.restaurantId).status !== "live") throw NOT_BOOKABLE.notLive();
    if (slot.dayClosed || slot.outsideHours) throw closedThen();
    if (slot.seatsLeft < booking.partySize) throw noSeatsToConfirm(booking, slot);
};

export const recordChange = (context, { id, start }, change, reason = null) => {
    const now = context.clock.now();
    const outcome = outcomeOf(change);
    const timers = timersFor({ ...outcome, start }, now);
    const changed = sql.updateStatus(context.db, { id, reason, ...outcome, ...timers });
    if (change === "complete") sql.creditVisit(context.db, { id, now });
    announce(context, changed, change);
    return changed;
};

export const attemptChange = (context, stored, change, reason) => {
    const now = context.clock.now();
    const booking = bookingAt(stored, now);
    // A second tap, or Retry after a lost reply, finds its work done.
    if (booking.status === outcomeOf(change).status) return booking;

    const obstacle = whyNotAllowed(change, booking, now);
    if (obstacle) throw NOT_ALLOWED[obstacle](booking);
    if (change === "confirm") checkConfirmable(context.db, booking);
    return recordChange(context, booking, change, reason);
};
