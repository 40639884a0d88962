import { isOpenOnDiningDay } from "@soraseki/domain/slotHours.js";
import { largestParty } from "@soraseki/domain/slotPattern.js";
import { diningDaysFor } from "@soraseki/domain/time.js";
import { liveRestaurant, scheduleOf } from "../restaurants/actions.js";
import { byDay, daysToHorizon, eachDay, spanOf, stillBookable } from "./spans.js";
import * as sql from "./sql.js";

const readOnSale = (query, db, restaurant, days, now) =>
    restaurant.onlineBooking
        ? query(db, { restaurantId: restaurant.id, ...stillBookable(spanOf(days), now) })
        : [];

export const slotsOnSale = ({ db, clock }, id, date) => {
    const now = clock.now();
    const [firstDay, lastDay = firstDay] = diningDaysFor(date, now);
    return readOnSale(sql.slotsOnSale, db, liveRestaurant(db, id), { firstDay, lastDay }, now);
};

export const daysOnSale = ({ db, clock }, id) => {
    const now = clock.now();
    const restaurant = liveRestaurant(db, id);
    const schedule = scheduleOf(db, restaurant.id, now);
    const days = daysToHorizon(now);
    const roomiest = byDay(readOnSale(sql.mostSeatsLeftByDay, db, restaurant, days, now));

    const statusOf = (date) => {
        if (roomiest.has(date)) return roomiest.get(date).seats > 0 ? "open" : "full";
        return isOpenOnDiningDay(schedule, date) ? "noSlots" : "closed";
    };
    return eachDay(days).map((date) => ({
        date,
        status: statusOf(date),
        largestParty: largestParty(roomiest.get(date)?.seats ?? 0),
    }));
};
