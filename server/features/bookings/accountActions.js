// What closing or reopening an account does to bookings. Call these inside that transaction.
import { forgetMessagesTo } from "../notifications/actions.js";
import * as sql from "./sql.js";
import { recordChange } from "./statusActions.js";

// Visits that have begun are left for the restaurant to mark. Gives the number cancelled.
const cancelAll =
    (select, change) =>
    (context, { id }) => {
        const now = context.clock.now();
        const bookings = select(context.db, { id, now, after: now });
        for (const booking of bookings) recordChange(context, booking, change);
        return bookings.length;
    };

export const cancelBookingsOfUser = cancelAll(sql.openBookingsOfUser, "closeAccount");

export const cancelBookingsOfRestaurant = cancelAll(
    sql.openBookingsOfRestaurant,
    "closeRestaurant",
);

export const eraseBookingTraces = (context, user) => {
    sql.eraseWordsOfUser(context.db, user.id);
    forgetMessagesTo(context, user);
};

// Pays for the visits that were completed while the account was suspended.
export const creditWithheldPoints = ({ db, clock }, { id }) =>
    sql.creditVisitsOfUser(db, { id, now: clock.now() });
