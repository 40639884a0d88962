import { coverageChanges } from "@soraseki/domain/slotHours.js";
import { diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";
import { findGuest } from "../bookings/managerSql.js";
import { allToCome, stillToCome } from "./spans.js";
import * as sql from "./sql.js";
import { daysWithSlots } from "./summarySql.js";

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
    const changesIn = coverageChanges(before, after);
    const stretches = daysWithSlots(db, { restaurantId, firstDay: diningDayOf(now) }).flatMap(
        (day) => changesIn(stillToCome(diningDaySpan(day), now)),
    );
    sql.followCoverage(db, { restaurantId, stretches: JSON.stringify(stretches) });
    return bookingsCutOff(context, restaurantId, allToCome(now));
};
