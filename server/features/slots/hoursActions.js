import { coverageOf } from "@soraseki/domain/slotHours.js";
import { findGuest } from "../bookings/managerSql.js";
import { everyDayToCome, spanOf, stillToCome } from "./spans.js";
import * as sql from "./sql.js";

// Upcoming bookings and requests at times when the restaurant is no longer open.
export const bookingsCutOff = ({ db, clock }, restaurantId, span) =>
    sql
        .openBookingsCutOff(db, { restaurantId, now: clock.now(), ...span })
        .map((booking) => ({ ...booking, guest: findGuest(db, booking.userId) }));

// Call in the transaction that saved new hours and closed dates. A slot that neither the old nor
// the new hours cover is left as it is, since a manager may have added it there on purpose.
export const applyHoursToSlots = (context, { id: restaurantId }, { before, after }) => {
    const { db, clock } = context;
    const now = clock.now();
    const future = stillToCome(spanOf(everyDayToCome(now)), now);
    const [wasCovered, isCovered] = [before, after].map(coverageOf);

    const changesSide = ({ start, outsideHours }) =>
        outsideHours ? isCovered(start) : !isCovered(start) && wasCovered(start);

    sql.flipOutsideHours(db, sql.startsIn(db, { restaurantId, ...future }).filter(changesSide));
    return bookingsCutOff(context, restaurantId, future);
};
