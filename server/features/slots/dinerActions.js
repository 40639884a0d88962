import { isOpenOnDiningDay } from "@soraseki/domain/slotHours.js";
import { largestParty } from "@soraseki/domain/slotPattern.js";
import { diningDaysFor } from "@soraseki/domain/time.js";
import { liveRestaurant, scheduleOf } from "../restaurants/actions.js";
import { daysToHorizon, eachDay, spanOf, stillBookable } from "./spans.js";
import * as sql from "./sql.js";
import { bookableTotals } from "./summaryActions.js";

export const slotsOnSale = ({ db, clock }, id, date) => {
    const now = clock.now();
    const { id: restaurantId, onlineBooking } = liveRestaurant(db, id);
    const [firstDay, lastDay = firstDay] = diningDaysFor(date, now);
    const span = stillBookable(spanOf({ firstDay, lastDay }), now);
    return onlineBooking ? sql.slotsOnSale(db, { restaurantId, ...span }) : [];
};

export const daysOnSale = ({ db, clock }, id) => {
    const now = clock.now();
    const { id: restaurantId, onlineBooking } = liveRestaurant(db, id);
    const schedule = scheduleOf(db, restaurantId, now);
    const totalsOn = bookableTotals(db, restaurantId, now);

    return eachDay(daysToHorizon(now)).map((date) => {
        const { slotsOnSale, mostSeats } = totalsOn(date);
        if (onlineBooking && slotsOnSale > 0) {
            const status = mostSeats > 0 ? "open" : "full";
            return { date, status, largestParty: largestParty(mostSeats) };
        }
        const status = isOpenOnDiningDay(schedule, date) ? "noSlots" : "closed";
        return { date, status, largestParty: 0 };
    });
};
