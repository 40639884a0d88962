import { diningDaySpan } from "@soraseki/domain/time.js";
import { scheduleOf } from "../restaurants/actions.js";
import * as daySql from "./daySql.js";
import { fillDays, takeOverDay } from "./fillActions.js";
import { bookingsCutOff } from "./hoursActions.js";
import { findPattern } from "./patternSql.js";
import { noPattern } from "./refusals.js";
import { daysToHorizon, eachDay, oneDay, withNeighbours } from "./spans.js";
import * as sql from "./sql.js";
import { bookableTotals } from "./summaryActions.js";
import { inSlotBatch } from "./summarySql.js";

export const slotCalendar = ({ db, clock }, restaurant) => {
    const now = clock.now();
    const restaurantId = restaurant.id;
    const days = daysToHorizon(now);
    const { hours, closedDates } = scheduleOf(db, restaurantId, now);
    const edited = daySql.editedDays(db, { restaurantId, ...days });
    const totalsOn = bookableTotals(db, restaurantId, now);
    return {
        restaurant: { ...restaurant, hours },
        pattern: findPattern(db, restaurantId)?.pattern ?? null,
        days: eachDay(days).map((date) => ({
            ...totalsOn(date),
            date,
            closed: closedDates.includes(date),
            edited: edited.includes(date),
        })),
    };
};

export const slotDay = (context, { id: restaurantId }, day) => {
    const { db, clock } = context;
    const span = diningDaySpan(day);
    return {
        date: day,
        closed: daySql.isClosed(db, { restaurantId, day }),
        edited: daySql.editedDays(db, { restaurantId, ...oneDay(day) }).length > 0,
        hasPattern: Boolean(findPattern(db, restaurantId)),
        slots: sql.slotsIn(db, { restaurantId, now: clock.now(), ...span }),
        affectedBookings: bookingsCutOff(context, restaurantId, span),
    };
};

// Closing is not an edit: the pattern keeps the day's slots up to date for when it reopens.
export const changeDay = (context, restaurant, day, { closed, stopped }) =>
    inSlotBatch(context.db, () => {
        const { db } = context;
        const restaurantId = restaurant.id;
        if (closed === true) daySql.close(db, { restaurantId, day });
        if (closed === false) daySql.reopen(db, { restaurantId, day });
        if (stopped !== undefined) {
            takeOverDay(context, restaurantId, day);
            sql.setStoppedIn(db, { restaurantId, stopped: Number(stopped), ...diningDaySpan(day) });
        }
        return slotDay(context, restaurant, day);
    });

export const resetDay = (context, restaurant, day) =>
    inSlotBatch(context.db, () => {
        const { db } = context;
        const restaurantId = restaurant.id;
        const stored = findPattern(db, restaurantId);
        if (!stored) throw noPattern();
        daySql.unmarkEdited(db, { restaurantId, day });
        sql.setStoppedIn(db, { restaurantId, stopped: 0, ...diningDaySpan(day) });
        // The filled days beside it get back the seats that they had left to its edits.
        const days = oneDay(day);
        fillDays(context, stored, day < stored.filledThrough ? withNeighbours(days) : days);
        return slotDay(context, restaurant, day);
    });
