import { diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";
import { daysToHorizon, spanOf, stillBookable } from "./spans.js";
import * as summarySql from "./summarySql.js";

const NO_SLOTS = { slots: 0, slotsOnSale: 0, seatsTaken: 0, seatsOnSale: 0, mostSeats: 0 };

// Gives a function from a dining day to the totals of its slots in the bookable window. The window
// cuts its first and last days, so those two are summed up from their slots.
export const bookableTotals = (db, restaurantId, now) => {
    const { from, until } = stillBookable(spanOf(daysToHorizon(now)), now);
    const [firstDay, lastDay] = [from, until - 1].map(diningDayOf);
    const partOf = (day) =>
        summarySql.totalsIn(db, { restaurantId, ...stillBookable(diningDaySpan(day), now) });
    const rows = [
        ...summarySql.totalsBetween(db, { restaurantId, firstDay, lastDay }),
        ...[firstDay, lastDay].flatMap(partOf),
    ];
    const byDay = new Map(rows.map((row) => [row.day, row]));
    return (day) => byDay.get(day) ?? NO_SLOTS;
};
