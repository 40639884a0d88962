import { inTransaction } from "../../db/statements.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { hoursOf } from "../restaurants/sql.js";
import { close } from "../slots/daySql.js";
import { applyHoursToSlots } from "../slots/hoursActions.js";
import { hoursNeeded } from "./refusals.js";
import * as sql from "./sql.js";

// Closed dates that are left out stay as they are. Gives the bookings that are now cut off.
export const saveSchedule = (context, manager, id, { hours, closedDates }) => {
    const { db } = context;
    return inTransaction(db, () => {
        const restaurant = ownedRestaurant(db, manager, id);
        const restaurantId = restaurant.id;
        if (hours.length === 0 && restaurant.status !== "draft") throw hoursNeeded();

        const before = hoursOf(db, restaurantId);
        sql.deleteHours(db, restaurantId);
        for (const period of hours) sql.insertPeriod(db, { restaurantId, ...period });
        if (closedDates) {
            sql.reopenDatesExcept(db, { restaurantId, dates: JSON.stringify(closedDates) });
            for (const day of closedDates) close(db, { restaurantId, day });
        }
        return applyHoursToSlots(context, restaurant, { before, after: hours });
    });
};
