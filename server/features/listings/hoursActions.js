import { inTransaction } from "../../db/statements.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { hoursOf } from "../restaurants/sql.js";
import { close } from "../slots/daySql.js";
import { applyHoursToSlots } from "../slots/hoursActions.js";
import { inSlotBatch } from "../slots/summarySql.js";
import { hoursNeeded } from "./refusals.js";
import * as sql from "./sql.js";

const writeSchedule = (context, restaurant, { hours, closedDates }) => {
    const { db } = context;
    const restaurantId = restaurant.id;
    const before = hoursOf(db, restaurantId);
    sql.deleteHoursExcept(db, { restaurantId, hours: JSON.stringify(hours) });
    for (const period of hours) sql.insertPeriod(db, { restaurantId, ...period });
    if (closedDates) {
        sql.reopenDatesExcept(db, { restaurantId, dates: JSON.stringify(closedDates) });
        for (const day of closedDates) close(db, { restaurantId, day });
    }
    return applyHoursToSlots(context, restaurant, { before, after: hours });
};

// Closed dates that are left out stay as they are. Gives the bookings that are now cut off.
export const saveSchedule = (context, manager, id, schedule) =>
    inTransaction(context.db, () => {
        const restaurant = ownedRestaurant(context.db, manager, id);
        if (schedule.hours.length === 0 && restaurant.status !== "draft") throw hoursNeeded();
        return inSlotBatch(context.db, () => writeSchedule(context, restaurant, schedule));
    });
